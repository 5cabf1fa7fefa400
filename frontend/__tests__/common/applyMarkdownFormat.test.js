import applyMarkdownFormat from '../../src/utilities/applyMarkdownFormat';

it('wraps the selection in bold markers and keeps it selected', () => {
  expect(
    applyMarkdownFormat('the old mill', {start: 4, end: 7}, 'bold'),
  ).toEqual({
    text: 'the **old** mill',
    selection: {start: 6, end: 9},
  });
});

it('removes the markers around a selection that has them', () => {
  expect(
    applyMarkdownFormat('the **old** mill', {start: 6, end: 9}, 'bold').text,
  ).toBe('the old mill');
});

it('keeps selected outer spaces outside the markers', () => {
  expect(
    applyMarkdownFormat('the old mill', {start: 3, end: 8}, 'italic').text,
  ).toBe('the _old_ mill');
});

it('puts the caret between the markers when nothing is selected', () => {
  expect(applyMarkdownFormat('', {start: 0, end: 0}, 'bold')).toEqual({
    text: '****',
    selection: {start: 2, end: 2},
  });
});

it('prefixes every line that the selection touches', () => {
  expect(
    applyMarkdownFormat('one\ntwo\nthree', {start: 1, end: 5}, 'list').text,
  ).toBe('- one\n- two\nthree');
});

it('removes the prefix from a line that has it', () => {
  expect(
    applyMarkdownFormat('one\n> two', {start: 7, end: 7}, 'quote').text,
  ).toBe('one\ntwo');
});
