import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import {getDayNumber} from './gameTime';

/**
 * Returns a function from a start offset to its status. The entries that
 * started last are 'now', and the ones that start soonest are 'next'.
 */
const createStatusGetter = (sortedOffsets, elapsedMinutes) => {
  if (elapsedMinutes === null) {
    return () => 'upcoming';
  }
  const currentOffset = findLast(
    sortedOffsets,
    offset => offset <= elapsedMinutes,
  );
  const nextOffset = sortedOffsets.find(offset => offset > elapsedMinutes);
  return offset => {
    if (offset <= elapsedMinutes) {
      return offset === currentOffset ? 'now' : 'past';
    }
    return offset === nextOffset ? 'next' : 'upcoming';
  };
};

/**
 * Sorts schedule entries into list rows. `isGroupStart` and `isGroupEnd` enclose
 * entries that start together. `dayNumber` is set on the first row of each day,
 * unless the whole schedule lies on day 1.
 *
 * @param {object[]} entries
 * @param {?number} elapsedMinutes The game time; null before the game starts.
 */
const buildScheduleRows = (entries, elapsedMinutes) => {
  const sortedEntries = sortBy(entries, [
    'startOffsetMinutes',
    'createdAt',
    'title',
  ]);
  const offsets = sortedEntries.map(entry => entry.startOffsetMinutes);
  const dayNumbers = offsets.map(getDayNumber);
  const isMultiDay = dayNumbers.some(dayNumber => dayNumber > 1);
  const getStatus = createStatusGetter(offsets, elapsedMinutes);

  return sortedEntries.map((entry, index) => ({
    entry,
    status: getStatus(offsets[index]),
    isGroupStart: offsets[index] !== offsets[index - 1],
    isGroupEnd: offsets[index] !== offsets[index + 1],
    dayNumber:
      isMultiDay && dayNumbers[index] !== dayNumbers[index - 1]
        ? dayNumbers[index]
        : null,
  }));
};

export default buildScheduleRows;
