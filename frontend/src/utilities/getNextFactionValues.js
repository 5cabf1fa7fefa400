import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';

/** A new faction goes last and takes the least used colour of `palette`. */
const getNextFactionValues = (factions, palette) => {
  const useCounts = countBy(factions, ({colour}) => colour.toUpperCase());
  return {
    colour: minBy(palette, color => useCounts[color] ?? 0),
    sortIndex: Math.max(-1, ...factions.map(({sortIndex}) => sortIndex)) + 1,
  };
};

export default getNextFactionValues;
