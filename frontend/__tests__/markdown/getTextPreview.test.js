import getTextPreview from '../../src/utilities/markdown/getTextPreview';

describe('getTextPreview', () => {
  it.each([
    ['# Mara\n\n> Counts *who* returns', 'Mara Counts who returns'],
    [
      '- **Wants:** _peace_\n- [x] A [map](https://example.com)',
      'Wants: peace A map',
    ],
    ['| d6 | Loot |\n|---|---|\n| 1 | Eel |', 'd6 Loot 1 Eel'],
  ])('removes the syntax of %j', (text, expected) => {
    expect(getTextPreview(text)).toBe(expected);
  });

  it('keeps asterisks and underscores that are not emphasis', () => {
    expect(getTextPreview('2 * 3 in old_mill_key')).toBe(
      '2 * 3 in old_mill_key',
    );
  });
});
