import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useExportCast from '../../hooks/imports/useExportCast';
import useFactions from '../../hooks/scenarios/useFactions';
import useDeleteAction from '../../hooks/useDeleteAction';
import useIsOffline from '../../hooks/useIsOffline';
import usePinAction from '../../hooks/usePinAction';
import DetailActions from '../common/screen/DetailActions';

/** The header buttons of Scenario detail. */
const ScenarioActions = ({scenario, onPrint, onDuplicate}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const factions = useFactions(scenario.id);
  const exportCast = useExportCast(scenario);
  const pinAction = usePinAction('scenarios', scenario.id);
  const deleteAction = useDeleteAction('scenarios', scenario, {
    message: t('scenarios.deleteMessage'),
  });
  const routeParams = {scenarioId: scenario.id};

  return (
    <DetailActions
      onEdit={() => navigation.push('ScenarioEditor', routeParams)}
      menuTitle={scenario.title}
      menuActions={[
        pinAction,
        factions.length > 1 && {
          label: t('factions.reorder'),
          icon: 'arrows-up-down',
          isDisabled: isOffline,
          onPress: () => navigation.push('FactionOrder', routeParams),
        },
        {label: t('common.print'), icon: 'print', onPress: onPrint},
        {
          label: t('scenarios.exportCast'),
          icon: 'table',
          isDisabled: isOffline,
          onPress: exportCast,
        },
        {
          label: t('scenarios.duplicate.action'),
          icon: 'clone',
          isDisabled: isOffline,
          onPress: onDuplicate,
        },
        deleteAction,
      ]}
    />
  );
};

export default ScenarioActions;
