import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useCampaignAdventures from '../../hooks/campaigns/useCampaignAdventures';
import useDeleteCampaignAction from '../../hooks/campaigns/useDeleteCampaignAction';
import useTrackRecent from '../../hooks/search/useTrackRecent';
import useIsOffline from '../../hooks/useIsOffline';
import usePinAction from '../../hooks/usePinAction';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import Button from '../common/Button';
import CoverScreen from '../common/covers/CoverScreen';
import BottomBar from '../common/screen/BottomBar';
import DetailActions from '../common/screen/DetailActions';
import AdventurePickerSheet from './AdventurePickerSheet';
import CampaignAdventureList from './CampaignAdventureList';

const CampaignDetail = ({campaign}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {adventures, linkAdventures, moveAdventure, unlinkAdventure} =
    useCampaignAdventures(campaign);
  const pickerSheet = useSheetState();
  const pinAction = usePinAction('campaigns', campaign.id);
  const deleteAction = useDeleteCampaignAction(campaign);
  useTrackRecent('campaigns', campaign.id);

  return (
    <CoverScreen
      title={campaign.title}
      actions={
        <DetailActions
          onEdit={() =>
            navigation.push('CampaignEditor', {campaignId: campaign.id})
          }
          menuTitle={campaign.title}
          menuActions={[pinAction, deleteAction]}
        />
      }>
      <CampaignAdventureList
        campaign={campaign}
        adventures={adventures}
        onMove={moveAdventure}
        onUnlink={unlinkAdventure}
      />
      <BottomBar>
        <Button
          variant="secondary"
          icon="link"
          label={t('campaigns.addExisting')}
          isDisabled={isOffline}
          onPress={pickerSheet.openSheet}
          style={layout.grow}
        />
        <Button
          icon="plus"
          label={t('campaigns.createAdventure')}
          isDisabled={isOffline}
          onPress={() =>
            navigation.push('AdventureEditor', {campaignId: campaign.id})
          }
          style={layout.grow}
        />
      </BottomBar>
      <AdventurePickerSheet
        linkedAdventures={adventures}
        onPick={linkAdventures}
        {...pickerSheet.sheetProps}
      />
    </CoverScreen>
  );
};

export default CampaignDetail;
