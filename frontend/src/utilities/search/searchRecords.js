import sortBy from 'lodash/sortBy';
import {SEARCHABLE_ENTITY_TYPES, includesAllTerms} from './searchDocuments';
import {getDocumentGroups} from './searchIndex';

const RANKS = {exactName: 0, namePrefix: 1, name: 2, content: 3};

const getRank = (names, terms, phrase) => {
  if (!names.some(name => includesAllTerms(name, terms))) {
    return RANKS.content;
  }
  if (names.includes(phrase)) {
    return RANKS.exactName;
  }
  const isWordPrefix = names.some(name => ` ${name}`.includes(` ${phrase}`));
  return isWordPrefix ? RANKS.namePrefix : RANKS.name;
};

const searchGroup = ({kind, entityType, documents}, terms) => {
  const phrase = terms.join(' ');
  const recordsByRank = Object.values(RANKS).map(() => []);
  documents.forEach(({record, names, fullText}) => {
    if (includesAllTerms(fullText, terms)) {
      recordsByRank[getRank(names, terms, phrase)].push(record);
    }
  });
  return {
    kind,
    entityType,
    records: recordsByRank.flat(),
    bestRank: recordsByRank.findIndex(records => records.length > 0),
  };
};

/**
 * Finds the records that contain all `terms` (from `parseSearchQuery`). Groups
 * and the records within them are ordered by rank: name matches come first.
 *
 * @returns {{kind: string, entityType: string, records: object[]}[]}
 */
const searchRecords = (recordMaps, terms) => {
  if (terms.length === 0) {
    return [];
  }
  const groups = SEARCHABLE_ENTITY_TYPES.flatMap(entityType =>
    getDocumentGroups(entityType, recordMaps[entityType]),
  )
    .map(group => searchGroup(group, terms))
    .filter(group => group.records.length > 0);
  return sortBy(groups, 'bestRank');
};

export default searchRecords;
