import {OPTIONAL_FIELD_NAMES} from '../playerView/buildPlayerSheet';

/**
 * `visibility` says who may read a document, `optionalFields` what it prints
 * only on request, and `hasSheetPerRole` whether its pages are handed out singly.
 */
export const DOCUMENT_TYPES = {
  playerSheets: {
    visibility: 'player',
    optionalFields: OPTIONAL_FIELD_NAMES,
    hasSheetPerRole: true,
  },
  organizerSheets: {
    visibility: 'organizer',
    optionalFields: [],
    hasSheetPerRole: true,
  },
  castList: {visibility: 'player', optionalFields: []},
  badges: {visibility: 'player', optionalFields: ['faction']},
  booklet: {visibility: 'organizer', optionalFields: []},
  handout: {visibility: 'player', optionalFields: []},
};

/** The first document type of each list is the default. */
export const DOCUMENT_TYPES_BY_ENTITY_TYPE = {
  scenarios: ['playerSheets', 'organizerSheets', 'castList', 'badges'],
  roles: ['playerSheets', 'organizerSheets', 'badges'],
  adventures: ['booklet'],
  libraryItems: ['handout'],
};
