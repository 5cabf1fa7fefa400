import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useIsOffline from '../../hooks/useIsOffline';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

/** The only row of a faction that has no roles. */
const AddFirstRoleRow = ({faction}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <ListRow
      leading={<IconTile icon="plus" />}
      title={t('roles.addFirst')}
      titleColor="accent"
      label={t('roles.addFirstTo', {factionName: faction.name})}
      isDisabled={isOffline}
      onPress={() =>
        navigation.push('RoleEditor', {
          scenarioId: faction.scenarioId,
          factionId: faction.id,
        })
      }
    />
  );
};

export default AddFirstRoleRow;
