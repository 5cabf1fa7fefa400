import {useState} from 'react';
import moveItem from '../../utilities/moveItem';
import useRecordActions from '../useRecordActions';
import useFactions from './useFactions';

/** Shows a new faction order optimistically, and the stored one after the writes. */
const useFactionOrder = scenarioId => {
  const storedFactions = useFactions(scenarioId);
  const {updateRecord} = useRecordActions();
  const [pendingFactions, setPendingFactions] = useState(null);
  const factions = pendingFactions ?? storedFactions;

  const saveSortIndex = (faction, sortIndex) =>
    faction.sortIndex !== sortIndex &&
    updateRecord('factions', faction.id, {sortIndex});

  const moveFaction = async (fromIndex, toIndex) => {
    const movedFactions = moveItem(factions, fromIndex, toIndex);
    const numberedFactions = movedFactions.map((faction, sortIndex) => ({
      ...faction,
      sortIndex,
    }));
    setPendingFactions(numberedFactions);
    await Promise.all(movedFactions.map(saveSortIndex));
    setPendingFactions(latest => (latest === numberedFactions ? null : latest));
  };

  return {factions, moveFaction};
};

export default useFactionOrder;
