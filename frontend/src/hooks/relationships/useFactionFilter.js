import xor from 'lodash/xor';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {UNASSIGNED_CLUSTER_ID} from '../../utilities/graph/buildGraph';
import useFactions from '../scenarios/useFactions';

const getFilterIds = role => [
  role.factionId ?? UNASSIGNED_CLUSTER_ID,
  ...role.additionalFactionIds,
];

/**
 * Filters `roles` by any number of factions, or by exactly one faction with
 * `isSingleChoice`. `options` lists the factions that have members.
 */
const useFactionFilter = (scenarioId, roles, isSingleChoice) => {
  const {t} = useTranslation();
  const factions = useFactions(scenarioId);
  const [requestedIds, setRequestedIds] = useState([]);

  const options = useMemo(() => {
    const usedIds = new Set(roles.flatMap(getFilterIds));
    const unassignedOption = {
      id: UNASSIGNED_CLUSTER_ID,
      name: t('factions.unassigned'),
    };
    return [...factions, unassignedOption].filter(option =>
      usedIds.has(option.id),
    );
  }, [factions, roles, t]);

  const selectedIds = useMemo(() => {
    const optionIds = options.map(option => option.id);
    const validIds = requestedIds.filter(id => optionIds.includes(id));
    return isSingleChoice ? [validIds[0] ?? optionIds[0]] : validIds;
  }, [options, requestedIds, isSingleChoice]);

  const filteredRoles = useMemo(
    () =>
      selectedIds.length === 0
        ? roles
        : roles.filter(role =>
            getFilterIds(role).some(id => selectedIds.includes(id)),
          ),
    [roles, selectedIds],
  );

  const toggleOption = id =>
    setRequestedIds(isSingleChoice ? [id] : xor(selectedIds, [id]));

  return {options, selectedIds, isSingleChoice, filteredRoles, toggleOption};
};

export default useFactionFilter;
