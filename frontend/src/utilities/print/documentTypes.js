import {OPTIONAL_FIELD_NAMES} from '../playerView/buildPlayerSheet';

/**
 * `optionalFields` are printed only on request. A document with
 * `hasSheetPerRole` offers double-sided printing.
 */
export const DOCUMENT_TYPES = {
  playerSheets: {
    optionalFields: OPTIONAL_FIELD_NAMES,
    hasSheetPerRole: true,
  },
  organizerSheets: {
    isOrganizerOnly: true,
    optionalFields: [],
    hasSheetPerRole: true,
  },
  castList: {optionalFields: []},
  badges: {optionalFields: ['faction']},
  booklet: {isOrganizerOnly: true, optionalFields: []},
  handout: {optionalFields: []},
};

/** The first document type of each list is the default. */
export const DOCUMENT_TYPES_BY_ENTITY_TYPE = {
  scenarios: ['playerSheets', 'organizerSheets', 'castList', 'badges'],
  roles: ['playerSheets', 'organizerSheets', 'badges'],
  adventures: ['booklet'],
  libraryItems: ['handout'],
};
