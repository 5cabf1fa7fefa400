import {memo} from 'react';
import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import useIsOffline from '../../hooks/useIsOffline';
import useOpenRecord from '../../hooks/useOpenRecord';
import getTextPreview from '../../utilities/markdown/getTextPreview';
import Badge from '../common/Badge';
import ListRow from '../common/ListRow';
import RoleAvatar from '../common/RoleAvatar';
import SelectableRow from '../common/SelectableRow';

/** A role as a member of `faction`. With `selection`, a long press selects it. */
const RoleRow = ({role, faction, selection}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const openRecord = useOpenRecord();
  const isAdditionalMember = Boolean(faction) && role.factionId !== faction.id;
  const toggleSelection = () => selection.toggleRole(role.id);
  const rowProps = {
    leading: <RoleAvatar role={role} />,
    title: role.name,
    subtitle: compact([role.playerName, getTextPreview(role.brief)]).join(
      ' · ',
    ),
    trailing: isAdditionalMember && (
      <Badge label={t('roles.additionalMember')} />
    ),
  };

  return selection?.isSelecting ? (
    <SelectableRow
      {...rowProps}
      role="checkbox"
      isSelected={selection.selectedIds.has(role.id)}
      onPress={toggleSelection}
    />
  ) : (
    <ListRow
      {...rowProps}
      onPress={() => openRecord('roles', role)}
      onLongPress={selection && !isOffline ? toggleSelection : undefined}
    />
  );
};

export default memo(RoleRow);
