import isPlainObject from 'lodash/isPlainObject';
import {ENTITY_TYPES, mapEntityTypes} from './entityTypes';

const SCHEMA_VERSION = 1;

export const OFFLINE_EXPORT_NOTE = 'partial (offline)';

/** A file that cannot be imported. `code` is a key of the `errors` strings. */
export class ExportFileError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ExportFileError';
    this.code = code;
  }
}

/** Builds an export document from `{[entityType]: {[id]: record}}`. */
export const buildExportDocument = (recordMaps, note) => ({
  schemaVersion: SCHEMA_VERSION,
  exportedAt: new Date().toISOString(),
  note,
  ...mapEntityTypes(entityType => Object.values(recordMaps[entityType])),
});

const parseJson = text => {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    const code = /"(schemaVersion|adventures)"\s*:/.test(text)
      ? 'export_truncated'
      : 'export_unrecognized';
    throw new ExportFileError(code, error.message);
  }
};

const isRecordList = value =>
  Array.isArray(value) && value.every(isPlainObject);

/**
 * Parses the text of an export file and checks its outline. The server
 * validates the records.
 * @throws {ExportFileError}
 */
export const parseExportDocument = text => {
  const exportDocument = parseJson(text);
  const collections = ENTITY_TYPES.map(
    entityType => exportDocument?.[entityType],
  ).filter(collection => collection !== undefined);
  const schemaVersion = exportDocument?.schemaVersion;

  if (collections.length > 0 && schemaVersion > SCHEMA_VERSION) {
    throw new ExportFileError(
      'export_too_new',
      `schemaVersion ${schemaVersion} is above ${SCHEMA_VERSION}`,
    );
  }
  if (collections.length === 0 || schemaVersion !== SCHEMA_VERSION) {
    throw new ExportFileError(
      'export_unrecognized',
      `expected schemaVersion ${SCHEMA_VERSION} and a record collection`,
    );
  }
  if (!collections.every(isRecordList)) {
    throw new ExportFileError(
      'export_invalid',
      'a record collection is not a list of objects',
    );
  }
  return exportDocument;
};
