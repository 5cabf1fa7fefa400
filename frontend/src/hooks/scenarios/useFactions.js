import {useMemo} from 'react';
import {sortFactions} from '../../utilities/sortRecords';
import useRecordsByField from '../useRecordsByField';

/** Returns a scenario's factions in the organizer's order. */
const useFactions = scenarioId => {
  const factions = useRecordsByField('factions', 'scenarioId', scenarioId);
  return useMemo(() => sortFactions(factions), [factions]);
};

export default useFactions;
