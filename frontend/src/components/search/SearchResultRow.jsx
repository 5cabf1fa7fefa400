import {useNavigation} from '@react-navigation/native';
import compact from 'lodash/compact';
import truncate from 'lodash/truncate';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import useOpenRecord from '../../hooks/useOpenRecord';
import {
  getResultScenarioTitle,
  getResultTitle,
} from '../../utilities/search/describeResult';
import getExcerpt from '../../utilities/search/getExcerpt';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import RecordIcon from '../common/RecordIcon';
import HighlightedText from './HighlightedText';

const MAX_SCENARIO_TITLE_LENGTH = 24;
const LABELLED_FIELD_NAMES = [
  'aliases',
  'playerName',
  'scenes',
  'secrets',
  'tags',
];

const SearchResultRow = ({entityType, record, terms}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const title = useSelector(state =>
    getResultTitle(state.records, entityType, record),
  );
  const scenarioTitle = useSelector(state =>
    getResultScenarioTitle(state.records, record),
  );
  const {text, fieldName, sceneIndex} = useMemo(
    () => getExcerpt(entityType, record, terms),
    [entityType, record, terms],
  );

  const context = compact([
    truncate(scenarioTitle, {length: MAX_SCENARIO_TITLE_LENGTH, omission: '…'}),
    LABELLED_FIELD_NAMES.includes(fieldName) &&
      t(`search.fields.${fieldName}`, {sceneNumber: sceneIndex + 1}),
  ]).join(' · ');

  const openResult = () => {
    Keyboard.dismiss();
    if (fieldName === 'scenes') {
      navigation.push('RunMode', {
        adventureId: record.id,
        sceneIndex,
        isSearchResult: true,
      });
    } else {
      openRecord(entityType, record);
    }
  };

  return (
    <ListRow
      title={<HighlightedText text={title} terms={terms} />}
      subtitle={
        (context || text) && (
          <>
            {context && text ? `${context} · ` : context}
            <HighlightedText text={text} terms={terms} />
          </>
        )
      }
      subtitleLineCount={context && fieldName ? 2 : 1}
      leading={<RecordIcon entityType={entityType} record={record} />}
      trailing={
        fieldName === 'secrets' && <Icon name="lock" size={12} color="accent" />
      }
      onPress={openResult}
    />
  );
};

export default SearchResultRow;
