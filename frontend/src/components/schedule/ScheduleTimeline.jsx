import {useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import useElapsedMs from '../../hooks/schedule/useElapsedMs';
import layout from '../../styles/base/layout';
import buildScheduleRows from '../../utilities/schedule/buildScheduleRows';
import {MS_PER_MINUTE} from '../../utilities/schedule/gameClock';
import ScreenList from '../common/screen/ScreenList';
import GameClockCard from './GameClockCard';
import ScheduleRow from './ScheduleRow';

/** The game clock above the entries. The list opens at `focusedEntryId`, or at "now". */
const ScheduleTimeline = ({
  entries,
  gameClock,
  focusedEntryId,
  onOpenEntry,
}) => {
  const listRef = useRef(null);
  const elapsedMs = useElapsedMs(gameClock.clock, MS_PER_MINUTE);
  const elapsedMinutes =
    gameClock.status === 'notStarted' ? null : elapsedMs / MS_PER_MINUTE;
  const rows = useMemo(
    () => buildScheduleRows(entries, elapsedMinutes),
    [entries, elapsedMinutes],
  );
  const currentIndex = rows.findIndex(row => row.status !== 'past');
  const [initialIndex] = useState(() => {
    const focusedIndex = rows.findIndex(row => row.entry.id === focusedEntryId);
    return focusedIndex === -1 ? currentIndex : focusedIndex;
  });

  return (
    <>
      <View style={layout.toolbar}>
        <GameClockCard
          gameClock={gameClock}
          onScrollToNow={() =>
            listRef.current.scrollToIndex({index: currentIndex})
          }
        />
      </View>
      <ScreenList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.entry.id}
        initialScrollIndex={initialIndex}
        renderItem={({item}) => (
          <ScheduleRow
            row={item}
            elapsedMinutes={elapsedMinutes}
            onPress={() => onOpenEntry(item.entry.id)}
          />
        )}
      />
    </>
  );
};

export default ScheduleTimeline;
