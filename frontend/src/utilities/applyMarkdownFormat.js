const INLINE_MARKERS = {bold: '**', italic: '_'};
const LINE_PREFIXES = {heading: '## ', list: '- ', quote: '> '};

/** Markdown ignores a marker with a space on its inner side. */
const trimSelection = (text, {start, end}) => {
  const selectedText = text.slice(start, end);
  const trimmedStart = end - selectedText.trimStart().length;
  return {start: trimmedStart, end: trimmedStart + selectedText.trim().length};
};

const toggleInlineMarker = (text, selection, marker) => {
  const {start, end} = trimSelection(text, selection);
  const before = text.slice(0, start);
  const selectedText = text.slice(start, end);
  const after = text.slice(end);
  const {length} = marker;
  if (before.endsWith(marker) && after.startsWith(marker)) {
    return {
      text: before.slice(0, -length) + selectedText + after.slice(length),
      selection: {start: start - length, end: end - length},
    };
  }
  return {
    text: before + marker + selectedText + marker + after,
    selection: {start: start + length, end: end + length},
  };
};

const toggleLinePrefix = (text, {start, end}, prefix) => {
  const blockStart = text.slice(0, start).lastIndexOf('\n') + 1;
  const blockEnd = `${text}\n`.indexOf('\n', end);
  const lines = text.slice(blockStart, blockEnd).split('\n');
  const hasPrefix = lines.every(line => line.startsWith(prefix));
  const block = lines
    .map(line => (hasPrefix ? line.slice(prefix.length) : prefix + line))
    .join('\n');
  const caretIndex = blockStart + block.length;
  return {
    text: text.slice(0, blockStart) + block + text.slice(blockEnd),
    selection: {start: caretIndex, end: caretIndex},
  };
};

/**
 * Toggles a format ('bold', 'italic', 'heading', 'list' or 'quote') on the
 * selected range and returns the new `{text, selection}`.
 */
const applyMarkdownFormat = (text, {start, end}, formatName) => {
  const selection = {
    start: Math.min(start, text.length),
    end: Math.min(end, text.length),
  };
  return formatName in INLINE_MARKERS
    ? toggleInlineMarker(text, selection, INLINE_MARKERS[formatName])
    : toggleLinePrefix(text, selection, LINE_PREFIXES[formatName]);
};

export default applyMarkdownFormat;
