import {
  canReplaceSource,
  getSourcePrompt,
} from '../../src/utilities/drafts/draftSource';
import {buildLibraryItem} from '../support/recordBuilders';

const buildNpcSource = body => ({
  entityType: 'libraryItems',
  record: buildLibraryItem({type: 'npc', title: 'Mara', body}),
});

describe('getSourcePrompt', () => {
  it('is the title alone for a record without text', () => {
    expect(getSourcePrompt(buildNpcSource(''))).toBe('Mara');
  });

  it('shortens a long body at a word boundary, below the prompt limit', () => {
    const source = buildNpcSource('rows '.repeat(10_000));

    expect(getSourcePrompt(source)).toBe(`Mara:${' rows'.repeat(138)}…`);
  });
});

describe('canReplaceSource', () => {
  it.each([
    ['npc', true],
    ['location', false],
  ])('for an NPC and a draft of kind %s is %s', (kind, expected) => {
    expect(canReplaceSource(buildNpcSource(''), kind)).toBe(expected);
  });
});
