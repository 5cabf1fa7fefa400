import difference from 'lodash/difference';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useRecordList from '../../hooks/useRecordList';
import useRecordMap from '../../hooks/useRecordMap';
import RecordPickerSheet from '../common/sheets/RecordPickerSheet';

/** Picks adventures for a campaign that already has `linkedAdventures`. */
const AdventurePickerSheet = ({linkedAdventures, ...sheetProps}) => {
  const {t} = useTranslation();
  const adventures = useRecordList('adventures');
  const campaignsById = useRecordMap('campaigns');
  const candidates = useMemo(
    () => difference(adventures, linkedAdventures),
    [adventures, linkedAdventures],
  );

  const getSubtitle = ({campaignId}) => {
    const campaign = campaignsById[campaignId];
    return campaign
      ? t('campaigns.movesFrom', {title: campaign.title})
      : t('adventures.oneShot');
  };

  return (
    <RecordPickerSheet
      {...sheetProps}
      allowMultiple
      title={t('campaigns.addAdventures')}
      entityType="adventures"
      records={candidates}
      getSubtitle={getSubtitle}
      emptyMessage={t('campaigns.noOtherAdventures')}
    />
  );
};

export default AdventurePickerSheet;
