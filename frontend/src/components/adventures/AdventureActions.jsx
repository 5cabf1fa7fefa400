import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useDeleteAction from '../../hooks/useDeleteAction';
import useOpenRecord from '../../hooks/useOpenRecord';
import usePinAction from '../../hooks/usePinAction';
import useRecord from '../../hooks/useRecord';
import {recordIcons} from '../../styles/tokens/icons';
import DetailActions from '../common/screen/DetailActions';

const AdventureActions = ({adventure, onPrint}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const campaign = useRecord('campaigns', adventure.campaignId);
  const pinAction = usePinAction('adventures', adventure.id);
  const deleteAction = useDeleteAction('adventures', adventure);

  return (
    <DetailActions
      onEdit={() =>
        navigation.push('AdventureEditor', {adventureId: adventure.id})
      }
      menuTitle={adventure.title}
      menuActions={[
        pinAction,
        campaign && {
          label: t('adventures.openCampaign'),
          icon: recordIcons.campaigns,
          onPress: () => openRecord('campaigns', campaign),
        },
        {label: t('common.print'), icon: 'print', onPress: onPrint},
        deleteAction,
      ]}
    />
  );
};

export default AdventureActions;
