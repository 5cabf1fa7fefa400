import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useDialogs from '../../hooks/useDialogs';
import useIsOffline from '../../hooks/useIsOffline';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

/** The finding that `roleCount` differs from the scenario's player count. */
const PlayerCountRow = ({scenario, roleCount}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {showActionSheet} = useDialogs();
  const {id: scenarioId, playerCount} = scenario;
  const title =
    playerCount > roleCount
      ? t('checks.playerCount.missingRoles', {count: playerCount - roleCount})
      : t('checks.playerCount.surplusRoles', {count: roleCount - playerCount});

  const actions = [
    playerCount > roleCount && {
      label: t('roles.new'),
      icon: 'user-plus',
      isDisabled: isOffline,
      onPress: () => navigation.push('RoleEditor', {scenarioId}),
    },
    {
      label: t('checks.playerCount.edit'),
      icon: 'pen',
      isDisabled: isOffline,
      onPress: () => navigation.push('ScenarioEditor', {scenarioId}),
    },
  ];

  return (
    <ListRow
      title={title}
      subtitle={t('checks.playerCount.finding', {
        roles: t('roles.count', {count: roleCount}),
        count: playerCount,
      })}
      subtitleLineCount={2}
      leading={<IconTile icon="users" />}
      hasChevron
      onPress={() => showActionSheet({title, actions})}
    />
  );
};

export default PlayerCountRow;
