import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useDeleteAction from '../../hooks/useDeleteAction';
import useDialogs from '../../hooks/useDialogs';
import useIsOffline from '../../hooks/useIsOffline';
import {recordIcons} from '../../styles/tokens/icons';
import IconButton from '../common/IconButton';

const FactionMenuButton = ({faction}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {showActionSheet} = useDialogs();
  const deleteAction = useDeleteAction('factions', faction, {
    message: t('factions.deleteMessage'),
    shouldGoBack: false,
  });
  const routeParams = {scenarioId: faction.scenarioId, factionId: faction.id};

  const actions = [
    {
      label: t('factions.open'),
      icon: recordIcons.factions,
      onPress: () => navigation.push('FactionDetail', {factionId: faction.id}),
    },
    {
      label: t('roles.new'),
      icon: 'user-plus',
      isDisabled: isOffline,
      onPress: () => navigation.push('RoleEditor', routeParams),
    },
    {
      label: t('factions.edit'),
      icon: 'pen',
      isDisabled: isOffline,
      onPress: () => navigation.push('FactionEditor', routeParams),
    },
    deleteAction,
  ];

  return (
    <IconButton
      icon="ellipsis-vertical"
      variant="plain"
      color="textSubtle"
      label={t('factions.actions', {name: faction.name})}
      onPress={() => showActionSheet({title: faction.name, actions})}
    />
  );
};

export default FactionMenuButton;
