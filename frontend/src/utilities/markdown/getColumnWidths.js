import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';

const CHARACTER_WIDTH_EM = 0.62;
const CELL_PADDING = 26;
const MIN_CHARACTER_COUNT = 3;
const MAX_CHARACTER_COUNT = 20;

/** Estimates the minimum width of each column of a table token, in points. */
const getColumnWidths = ({header, rows}, fontSize) =>
  header.map((headerCell, columnIndex) => {
    const cells = [headerCell, ...rows.map(row => row[columnIndex])];
    const longestCell = maxBy(cells, cell => cell.text.length);
    const characterCount = clamp(
      longestCell.text.length,
      MIN_CHARACTER_COUNT,
      MAX_CHARACTER_COUNT,
    );
    return (
      Math.ceil(characterCount * CHARACTER_WIDTH_EM * fontSize) + CELL_PADDING
    );
  });

export default getColumnWidths;
