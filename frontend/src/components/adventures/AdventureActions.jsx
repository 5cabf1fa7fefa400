import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useDeleteAction from '../../hooks/useDeleteAction';
import useOpenRecord from '../../hooks/useOpenRecord';
import usePinAction from '../../hooks/usePinAction';
import useRecord from '../../hooks/useRecord';
import useSheetState from '../../hooks/useSheetState';
import {recordIcons} from '../../styles/tokens/icons';
import DetailActions from '../common/screen/DetailActions';
import PrintSheet from '../print/PrintSheet';

const AdventureActions = ({adventure}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const campaign = useRecord('campaigns', adventure.campaignId);
  const printSheet = useSheetState();
  const pinAction = usePinAction('adventures', adventure.id);
  const deleteAction = useDeleteAction('adventures', adventure);

  return (
    <>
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
          {
            label: t('common.print'),
            icon: 'print',
            onPress: printSheet.openSheet,
          },
          deleteAction,
        ]}
      />
      <PrintSheet
        entityType="adventures"
        record={adventure}
        {...printSheet.sheetProps}
      />
    </>
  );
};

export default AdventureActions;
