import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import useOpenRecord from '../../hooks/useOpenRecord';
import {isOrganizerOnly} from '../../utilities/relationships/connections';
import ListRow from '../common/ListRow';

const FocusedRoleRow = ({role, connections}) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const organizerOnlyCount = connections.filter(isOrganizerOnly).length;
  const counts = compact([
    t('relationships.count', {count: connections.length}),
    organizerOnlyCount > 0 &&
      t('relationships.graph.organizerOnlyCount', {organizerOnlyCount}),
  ]);

  return (
    <ListRow
      title={role.name}
      subtitle={counts.join(' · ')}
      hasChevron
      onPress={() => openRecord('roles', role)}
    />
  );
};

export default FocusedRoleRow;
