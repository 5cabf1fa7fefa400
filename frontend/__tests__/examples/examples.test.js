import intersection from 'lodash/intersection';
import de from '../../src/examples/de.json';
import en from '../../src/examples/en.json';
import es from '../../src/examples/es.json';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const listIds = example => JSON.stringify(example).match(UUID_PATTERN);

/** Replaces each id by the index of its first occurrence. */
const getReferenceStructure = example =>
  listIds(example).map((id, index, ids) => ids.indexOf(id));

describe.each([
  ['de', de, [en, es]],
  ['es', es, [en, de]],
])('the %s example', (language, example, otherExamples) => {
  it('has the records and references of the English one', () => {
    expect(getReferenceStructure(example)).toEqual(getReferenceStructure(en));
  });

  it('shares no id with another language', () => {
    expect(
      intersection(listIds(example), otherExamples.flatMap(listIds)),
    ).toEqual([]);
  });
});
