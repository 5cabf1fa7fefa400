import buildScheduleRows from '../../src/utilities/schedule/buildScheduleRows';

const buildRows = (offsets, elapsedMinutes = null) =>
  buildScheduleRows(
    offsets.map(startOffsetMinutes => ({startOffsetMinutes})),
    elapsedMinutes,
  );

it('sorts entries by start offset', () => {
  expect(
    buildRows([100, 0, 30]).map(row => row.entry.startOffsetMinutes),
  ).toEqual([0, 30, 100]);
});

it('groups entries that start together', () => {
  expect(buildRows([0, 30, 30]).map(row => row.isGroupStart)).toEqual([
    true,
    true,
    false,
  ]);
});

it('numbers the first row of each day', () => {
  expect(buildRows([0, 1439, 1440, 4320]).map(row => row.dayNumber)).toEqual([
    1,
    null,
    2,
    4,
  ]);
});

it('numbers no day in a schedule of one day', () => {
  expect(buildRows([0, 1439]).map(row => row.dayNumber)).toEqual([null, null]);
});

it.each([
  [null, ['upcoming', 'upcoming', 'upcoming', 'upcoming']],
  [9, ['next', 'upcoming', 'upcoming', 'upcoming']],
  [10, ['now', 'next', 'next', 'upcoming']],
  [59, ['past', 'now', 'now', 'next']],
  [600, ['past', 'past', 'past', 'now']],
])('at minute %s marks the entries as %j', (elapsedMinutes, expected) => {
  expect(
    buildRows([10, 30, 30, 60], elapsedMinutes).map(row => row.status),
  ).toEqual(expected);
});
