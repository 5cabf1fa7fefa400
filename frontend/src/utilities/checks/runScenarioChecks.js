import sumBy from 'lodash/sumBy';
import CHECK_DEFINITIONS from './checkDefinitions';

/**
 * Runs the checks that apply to a scenario. A check in `disabledCheckIds` is
 * listed without findings. A role is ready when no finding names it.
 *
 * @param {{scenario, factions, roles, relationships, plots, plotParts}} records
 * @param {string[]} [disabledCheckIds]
 */
const runScenarioChecks = (records, disabledCheckIds = []) => {
  const rolesById = new Map(records.roles.map(role => [role.id, role]));
  // During a paged sync, a relationship can arrive before its roles.
  const relationships = records.relationships.filter(
    ({sourceRoleId, targetRoleId}) =>
      rolesById.has(sourceRoleId) &&
      (!targetRoleId || rolesById.has(targetRoleId)),
  );
  const content = {...records, rolesById, relationships};

  const checks = CHECK_DEFINITIONS.filter(definition =>
    definition.isApplicable(content),
  ).map(({id, entityType, listFindings}) => {
    const isEnabled = !disabledCheckIds.includes(id);
    return {
      id,
      entityType,
      isEnabled,
      findings: isEnabled ? listFindings(content) : [],
    };
  });
  const incompleteRoles = new Set(
    checks
      .filter(check => check.entityType === 'roles')
      .flatMap(check => check.findings.map(finding => finding.record)),
  );
  return {
    checks,
    findingCount: sumBy(checks, check => check.findings.length),
    roleCount: rolesById.size,
    readyRoleCount: rolesById.size - incompleteRoles.size,
  };
};

export default runScenarioChecks;
