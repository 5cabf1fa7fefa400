import normalizeSearchText from './normalizeSearchText';

/** The searchable fields besides the name or title, in excerpt priority order. */
const CONTENT_FIELD_NAMES = {
  campaigns: ['description'],
  adventures: ['summary'],
  scenarios: ['premise'],
  factions: ['description', 'playerText'],
  roles: [
    'brief',
    'playerName',
    'playerText',
    'goals',
    'organizerNotes',
    'secrets',
  ],
  libraryItems: ['body', 'aliases', 'tags'],
  plots: ['organizerNotes'],
  plotParts: ['playerText'],
  relationships: ['playerText', 'organizerNotes'],
  scheduleEntries: ['organizerNotes'],
};

export const SEARCHABLE_ENTITY_TYPES = Object.keys(CONTENT_FIELD_NAMES);

// Records are immutable, so a save invalidates only the saved record's entry.
const documentsByRecord = new WeakMap();

/** @returns {{fieldName: string, text: string, sceneIndex?: number}[]} */
export const getContentFields = (entityType, record) => {
  const fields = CONTENT_FIELD_NAMES[entityType].map(fieldName => {
    const value = record[fieldName] ?? '';
    return {fieldName, text: Array.isArray(value) ? value.join(', ') : value};
  });
  const sceneFields = (record.scenes ?? []).map((scene, sceneIndex) => ({
    fieldName: 'scenes',
    text: `${scene.title}\n${scene.body}`,
    sceneIndex,
  }));
  return fields.concat(sceneFields);
};

const createSearchDocument = (entityType, record) => {
  const name = record.name ?? record.title ?? '';
  const texts = getContentFields(entityType, record).map(field => field.text);
  return {
    record,
    names: [name].concat(record.aliases ?? []).map(normalizeSearchText),
    fullText: normalizeSearchText([name].concat(texts).join('\n')),
  };
};

/**
 * Returns the normalized text of `record`, computed once per record version.
 *
 * @returns {{record: object, names: string[], fullText: string}} `names` is the
 *   name followed by the aliases; `fullText` is every searchable field.
 */
export const getSearchDocument = (entityType, record) => {
  let searchDocument = documentsByRecord.get(record);
  if (!searchDocument) {
    searchDocument = createSearchDocument(entityType, record);
    documentsByRecord.set(record, searchDocument);
  }
  return searchDocument;
};

export const hasSearchDocument = record => documentsByRecord.has(record);

export const includesAllTerms = (normalizedText, terms) =>
  terms.every(term => normalizedText.includes(term));
