import {usePreventRemove} from '@react-navigation/native';
import xor from 'lodash/xor';
import {useMemo, useState} from 'react';
import useRecordMap from '../useRecordMap';

/** Holds the multi-selection of a role list. Going back ends it first. */
const useRoleSelection = () => {
  const roleMap = useRecordMap('roles');
  // Null outside selection mode.
  const [chosenIds, setChosenIds] = useState(null);
  const isSelecting = chosenIds !== null;
  const selectedIds = useMemo(
    () => new Set(chosenIds?.filter(id => id in roleMap)),
    [chosenIds, roleMap],
  );
  const endSelection = () => setChosenIds(null);
  usePreventRemove(isSelecting, endSelection);

  return {
    isSelecting,
    selectedIds,
    selectRoles: setChosenIds,
    toggleRole: roleId => setChosenIds(ids => xor(ids, [roleId])),
    endSelection,
  };
};

export default useRoleSelection;
