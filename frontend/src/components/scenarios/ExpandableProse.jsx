import truncate from 'lodash/truncate';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import LinkButton from '../common/LinkButton';
import Markdown from '../markdown/Markdown';

/** A text is shortened only if that hides a substantial part of it. */
const MIN_LENGTH_FACTOR = 1.5;

/** Markdown that shows about `previewLength` characters until it is expanded. */
const ExpandableProse = ({text, previewLength = 420, variant}) => {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > previewLength * MIN_LENGTH_FACTOR;
  const visibleText =
    isLong && !isExpanded
      ? truncate(text, {
          length: previewLength,
          separator: /\s+/,
          omission: '…',
        })
      : text;
  return (
    <View style={layout.tightStack}>
      <Markdown text={visibleText} variant={variant} />
      {isLong && (
        <LinkButton
          label={isExpanded ? t('common.showLess') : t('common.showMore')}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
};

export default ExpandableProse;
