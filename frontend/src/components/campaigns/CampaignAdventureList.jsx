import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useOpenRecord from '../../hooks/useOpenRecord';
import layout from '../../styles/base/layout';
import {recordIcons} from '../../styles/tokens/icons';
import hasText from '../../utilities/hasText';
import AiBadge from '../common/AiBadge';
import CoverHero from '../common/covers/CoverHero';
import EmptyState from '../common/EmptyState';
import RecordIcon from '../common/RecordIcon';
import ReorderableList from '../common/screen/ReorderableList';
import SectionHeader from '../common/SectionHeader';
import ExpandableProse from '../scenarios/ExpandableProse';

const COVER_SIZE = 52;

/** The scrolling content of a campaign: its cover, description and adventures. */
const CampaignAdventureList = ({campaign, adventures, onMove, onUnlink}) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();

  const getRowProps = (adventure, index) => ({
    title: adventure.title,
    subtitle: [
      t('campaigns.part', {partNumber: index + 1}),
      t('adventures.sceneCount', {count: adventure.scenes.length}),
    ].join(' · '),
    leading: (
      <RecordIcon
        entityType="adventures"
        record={adventure}
        size={COVER_SIZE}
      />
    ),
    trailing: adventure.aiGenerated && <AiBadge />,
    onPress: () => openRecord('adventures', adventure),
  });

  const getExtraActions = adventure => [
    {
      label: t('campaigns.unlink'),
      description: t('campaigns.unlinkHint'),
      icon: 'link-slash',
      onPress: () => onUnlink(adventure),
    },
  ];

  return (
    <ReorderableList
      items={adventures}
      getRowProps={getRowProps}
      getExtraActions={getExtraActions}
      onMove={onMove}
      isRefreshable
      ListHeaderComponent={
        <View style={layout.listHeader}>
          <CoverHero
            recordId={campaign.id}
            overline={t('campaigns.campaign')}
            title={campaign.title}
          />
          {hasText(campaign.description) && (
            <ExpandableProse text={campaign.description} variant="subtle" />
          )}
          {adventures.length > 0 && (
            <SectionHeader
              label={t('campaigns.adventureCount', {count: adventures.length})}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={recordIcons.adventures}
          title={t('campaigns.emptyTitle')}
          message={t('campaigns.emptyMessage')}
        />
      }
    />
  );
};

export default CampaignAdventureList;
