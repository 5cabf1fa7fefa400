/**
 * Splits `text` into consecutive segments. A segment covered by one of `ranges`
 * (`{start, end}`, sorted, not overlapping) carries it as `range`.
 *
 * @returns {{text: string, range?: object}[]}
 */
const splitByRanges = (text, ranges) => {
  const segments = [];
  let offset = 0;
  for (const range of ranges) {
    segments.push({text: text.slice(offset, range.start)});
    segments.push({text: text.slice(range.start, range.end), range});
    offset = range.end;
  }
  segments.push({text: text.slice(offset)});
  return segments.filter(segment => segment.text !== '');
};

export default splitByRanges;
