import max from 'lodash/max';

const CHARACTER_WIDTH_EM = 0.56;
// Short words, such as abbreviations in capitals, are wider than the average.
const EXTRA_WIDTH_EM = 1;
const MAX_LINE_LENGTH = 20;

// Keeps a column of long sentences from shrinking to one word per line.
const PREFERRED_MAX_LINE_COUNT = 5;

const getMaxLength = texts => max(texts.map(text => text.length));

/**
 * Estimates the text width, in points, of each column of a table token.
 *
 * @returns {{minWidth: number, fullWidth: number}[]} `minWidth` fits the longest
 *   word, and `fullWidth` fits the longest cell on one line.
 */
const getColumnWidths = ({header, rows}, fontSize) => {
  const getWidth = length =>
    Math.ceil((length * CHARACTER_WIDTH_EM + EXTRA_WIDTH_EM) * fontSize);

  return header.map((headerCell, columnIndex) => {
    const texts = [headerCell.text, ...rows.map(row => row[columnIndex].text)];
    const textLength = getMaxLength(texts);
    const lineLength = Math.max(
      getMaxLength(texts.flatMap(text => text.split(' '))),
      textLength / PREFERRED_MAX_LINE_COUNT,
    );
    return {
      minWidth: getWidth(Math.min(lineLength, MAX_LINE_LENGTH)),
      fullWidth: getWidth(textLength),
    };
  });
};

export default getColumnWidths;
