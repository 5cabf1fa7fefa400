import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import useOpenRecord from '../../hooks/useOpenRecord';
import ListRow from '../common/ListRow';
import RoleAvatar from '../common/RoleAvatar';

const AffectedRoleRow = ({role, hasRelationship, sharedPlotCount}) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const reasons = compact([
    hasRelationship && t('relationships.relationship'),
    sharedPlotCount > 0 && t('dropOut.sharedPlots', {count: sharedPlotCount}),
  ]);

  return (
    <ListRow
      title={
        role.playerName
          ? t('dropOut.playerAsRole', {
              playerName: role.playerName,
              name: role.name,
            })
          : role.name
      }
      subtitle={reasons.join(' · ')}
      subtitleLineCount={2}
      leading={<RoleAvatar role={role} />}
      hasChevron
      onPress={() => openRecord('roles', role)}
    />
  );
};

export default AffectedRoleRow;
