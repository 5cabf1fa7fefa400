import parseDraft from '../../src/utilities/drafts/parseDraft';

const NPC = {title: 'Osric', body: 'Casts bells.', tags: ['artisan']};

describe('parseDraft', () => {
  it('removes fields that a draft must not set', () => {
    expect(parseDraft('npc', {...NPC, id: '1', type: 'handout'})).toEqual(NPC);
  });

  it('accepts a title of 120 code points', () => {
    const draft = {...NPC, title: '🔔'.repeat(120)};

    expect(parseDraft('npc', draft)).toEqual(draft);
  });

  it.each([
    ['a missing draft', 'npc', undefined, '"value" is required'],
    [
      'an empty body',
      'location',
      {...NPC, body: ''},
      '"body" is not allowed to be empty',
    ],
    [
      'a title over the limit',
      'npc',
      {...NPC, title: 'a'.repeat(121)},
      '"title" length',
    ],
    ['the fields of another kind', 'adventure', NPC, '"summary" is required'],
  ])('rejects %s', (description, kind, draft, message) => {
    expect(() => parseDraft(kind, draft)).toThrow(message);
  });
});
