import {useTranslation} from 'react-i18next';
import useDeleteAction from '../useDeleteAction';
import useDeleteAndGoBack from '../useDeleteAndGoBack';
import useDialogs from '../useDialogs';

/** Returns the Delete menu action, which asks what happens to the adventures. */
const useDeleteCampaignAction = campaign => {
  const {t} = useTranslation();
  const {showActionSheet} = useDialogs();
  const deleteAndGoBack = useDeleteAndGoBack();
  const deleteAction = useDeleteAction('campaigns', campaign);
  const count = campaign.adventureOrder.length;

  const deleteCampaign = params =>
    deleteAndGoBack('campaigns', campaign.id, params);

  const showDeleteOptions = () =>
    showActionSheet({
      title: t('common.deleteQuestion', {title: campaign.title}),
      message: t('common.deleteMessage'),
      actions: [
        {
          label: t('campaigns.deleteAndUnlink', {count}),
          description: t('campaigns.deleteAndUnlinkHint', {count}),
          icon: 'link-slash',
          onPress: () => deleteCampaign({deleteAdventures: false}),
        },
        {
          label: t('campaigns.deleteWithAdventures', {count}),
          description: t('campaigns.deleteWithAdventuresHint'),
          icon: 'trash',
          isDestructive: true,
          onPress: () => deleteCampaign({deleteAdventures: true}),
        },
        {label: t('common.cancel'), icon: 'xmark'},
      ],
    });

  return count === 0
    ? deleteAction
    : {...deleteAction, onPress: showDeleteOptions};
};

export default useDeleteCampaignAction;
