import {themeColors} from '../../src/styles/tokens/colors';

const TEXT_TOKENS = [
  'text',
  'textSubtle',
  'textHint',
  'accent',
  'highlight',
  'success',
  'warning',
  'error',
];
const BACKGROUND_TOKENS = [
  'background',
  'surface',
  'surfaceRaised',
  'accentContainer',
  'highlightContainer',
];

/** Relative luminance as defined by WCAG 2. */
const getLuminance = hexColor => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each(Object.entries(themeColors))('the %s theme', (_, colors) => {
  it.each(TEXT_TOKENS)(
    'gives %s a contrast of 4.5 on every background',
    textToken => {
      const ratios = BACKGROUND_TOKENS.map(token =>
        getContrastRatio(colors[textToken], colors[token]),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
