import {usePreventRemove} from '@react-navigation/native';
import xor from 'lodash/xor';
import {useMemo, useState} from 'react';
import useRecordMap from '../useRecordMap';

/** Holds the multi-selection of a role list. Going back ends it first. */
const useRoleSelection = () => {
  const roleMap = useRecordMap('roles');
  // Null outside selection mode.
  const [chosenIds, setChosenIds] = useState(null);
  const selection = useMemo(
    () => ({
      isSelecting: chosenIds !== null,
      selectedIds: new Set(chosenIds?.filter(id => id in roleMap)),
      selectRoles: setChosenIds,
      toggleRole: roleId => setChosenIds(ids => xor(ids, [roleId])),
      endSelection: () => setChosenIds(null),
    }),
    [chosenIds, roleMap],
  );
  usePreventRemove(selection.isSelecting, selection.endSelection);

  return selection;
};

export default useRoleSelection;
