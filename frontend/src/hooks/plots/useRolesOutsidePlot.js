import {useMemo} from 'react';
import useRecordsByField from '../useRecordsByField';

/** Returns the roles of the plot's scenario that have no part in `plot`. */
const useRolesOutsidePlot = plot => {
  const roles = useRecordsByField('roles', 'scenarioId', plot.scenarioId);
  const plotParts = useRecordsByField('plotParts', 'plotId', plot.id);

  return useMemo(() => {
    const castRoleIds = new Set(plotParts.map(plotPart => plotPart.roleId));
    return roles.filter(role => !castRoleIds.has(role.id));
  }, [roles, plotParts]);
};

export default useRolesOutsidePlot;
