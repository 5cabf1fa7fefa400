import {useMemo} from 'react';
import sortByRecordTitle from '../../utilities/sortByRecordTitle';
import useRecordMap from '../useRecordMap';
import useRecordsByField from '../useRecordsByField';

/** Returns `{role, plotPart}` for each part of a plot, sorted by role name. */
const usePlotCast = plotId => {
  const plotParts = useRecordsByField('plotParts', 'plotId', plotId);
  const rolesById = useRecordMap('roles');

  return useMemo(() => {
    const cast = plotParts
      .map(plotPart => ({role: rolesById[plotPart.roleId], plotPart}))
      .filter(({role}) => role);
    return sortByRecordTitle(cast, ({role}) => role);
  }, [plotParts, rolesById]);
};

export default usePlotCast;
