import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import usePreference from '../../hooks/usePreference';
import useRecordList from '../../hooks/useRecordList';
import layout from '../../styles/base/layout';
import {sortRecords} from '../../utilities/sortRecords';
import AdventureCard from '../adventures/AdventureCard';
import CampaignCard from '../campaigns/CampaignCard';
import ScreenList from '../common/screen/ScreenList';
import SectionHeader from '../common/SectionHeader';
import SortButton from '../common/SortButton';
import ScenarioCard from '../scenarios/ScenarioCard';
import BackupFileList from '../settings/BackupFileList';
import RecoveryCodeCard from '../settings/RecoveryCodeCard';
import HomeEmptyState from './HomeEmptyState';

const CARD_RENDERERS = {
  campaigns: campaign => <CampaignCard campaign={campaign} />,
  adventures: adventure => <AdventureCard adventure={adventure} />,
  scenarios: scenario => <ScenarioCard scenario={scenario} />,
};

/** Home's list of campaigns, adventures or scenarios. */
const CoverCardList = ({entityType, onStartDraft}) => {
  const {t} = useTranslation();
  const records = useRecordList(entityType);
  const [sortOrder, setSortOrder] = usePreference(
    'homeSortOrder',
    'lastEdited',
  );
  const sortedRecords = useMemo(
    () => sortRecords(records, sortOrder),
    [records, sortOrder],
  );

  const header = (
    <View style={layout.listHeader}>
      <BackupFileList />
      {records.length > 0 && (
        <SectionHeader
          label={t(`home.count.${entityType}`, {count: records.length})}>
          <SortButton sortOrder={sortOrder} onChange={setSortOrder} />
        </SectionHeader>
      )}
    </View>
  );

  return (
    <ScreenList
      data={sortedRecords}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <HomeEmptyState entityType={entityType} onStartDraft={onStartDraft} />
      }
      renderItem={({item, index}) => (
        <View style={[layout.listItem, layout.stack]}>
          {CARD_RENDERERS[entityType](item)}
          {index === 0 && <RecoveryCodeCard />}
        </View>
      )}
    />
  );
};

export default CoverCardList;
