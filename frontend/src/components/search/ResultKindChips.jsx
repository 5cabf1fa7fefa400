import sumBy from 'lodash/sumBy';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

/** One chip per result group, with its count. A null `selectedKind` is "All". */
const ResultKindChips = ({groups, selectedKind, onSelect}) => {
  const {t} = useTranslation();

  const renderChip = (kind, resultCount) => (
    <Chip
      key={kind}
      role="radio"
      label={t('search.groupCount', {
        label: t(`search.groups.${kind ?? 'all'}`),
        resultCount,
      })}
      isSelected={kind === selectedKind}
      onPress={() => onSelect(kind)}
    />
  );

  return (
    <View
      role="radiogroup"
      aria-label={t('search.resultTypes')}
      style={layout.toolbar}>
      <ChipRow>
        {renderChip(
          null,
          sumBy(groups, group => group.records.length),
        )}
        {groups.map(group => renderChip(group.kind, group.records.length))}
      </ChipRow>
    </View>
  );
};

export default ResultKindChips;
