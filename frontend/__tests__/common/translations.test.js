import de from '../../src/i18n/de';
import en from '../../src/i18n/en';
import es from '../../src/i18n/es';

const flattenEntries = (translations, prefix = '') =>
  Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenEntries(value, `${prefix}${key}.`),
  );

const getKeys = translations =>
  flattenEntries(translations)
    .map(([key]) => key)
    .sort();

/** A language may spell `count` out, as in "one role". */
const getPlaceholders = translations =>
  flattenEntries(translations)
    .flatMap(([key, text]) =>
      [...text.matchAll(/{{(?!count\b)(\w+)/g)].map(
        ([, name]) => `${key}: ${name}`,
      ),
    )
    .sort();

describe.each([
  ['German', de],
  ['Spanish', es],
])('%s', (_, translations) => {
  it('has the same keys as English', () => {
    expect(getKeys(translations)).toEqual(getKeys(en));
  });

  it('has the same placeholders as English', () => {
    expect(getPlaceholders(translations)).toEqual(getPlaceholders(en));
  });
});
