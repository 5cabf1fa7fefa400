import isPlainObject from 'lodash/isPlainObject';
import {v5 as createNameBasedUuid} from 'uuid';
import {countRecords, ENTITY_TYPES, mapEntityTypes} from './entityTypes';

const SCHEMA_VERSION = 1;
const MAX_FILE_BYTES = 64 * 1024 * 1024;

export const EXPORT_MIME_TYPE = 'application/json';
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

/** The id that an import gives to a record that `profileId` does not own. */
export const getImportedId = (profileId, id) =>
  createNameBasedUuid(id, profileId);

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

/**
 * Reads a picked file and resolves to an export document that has records.
 * @throws {ExportFileError}
 */
export const readExportFile = async file => {
  if (file.size > MAX_FILE_BYTES) {
    throw new ExportFileError(
      'export_too_large',
      `file size ${file.size} exceeds ${MAX_FILE_BYTES} bytes`,
    );
  }
  const text = await file.readText().catch(error => {
    throw new ExportFileError('export_unreadable', error.message);
  });
  const exportDocument = parseExportDocument(text);
  if (countRecords(exportDocument) === 0) {
    throw new ExportFileError('export_empty', 'the document has no records');
  }
  return exportDocument;
};
