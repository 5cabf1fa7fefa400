const {ENTITY_TYPES} = require('./recordTypes');

const mapEntityTypes = getValue =>
  Object.fromEntries(
    ENTITY_TYPES.map(entityType => [entityType, getValue(entityType)]),
  );

/** One profile's records, each stamped with the revision of its last change. */
class RecordTable {
  rowsById = new Map();
  revision = 0;

  /** Stores `record` as it is, timestamps included. */
  putRecord(entityType, record, {isDeleted = false} = {}) {
    this.revision += 1;
    this.rowsById.set(record.id, {
      entityType,
      record,
      isDeleted,
      revision: this.revision,
    });
  }

  /** Stores the records of an export document, ids and timestamps included. */
  putDocument(document) {
    for (const entityType of ENTITY_TYPES) {
      document[entityType]?.forEach(record =>
        this.putRecord(entityType, record),
      );
    }
  }

  updateRecord(id, changes) {
    const {entityType, record} = this.rowsById.get(id);
    const updatedAt = new Date(
      Math.max(Date.now(), Date.parse(record.updatedAt) + 1),
    ).toISOString();
    this.putRecord(entityType, {...record, ...changes, updatedAt});
  }

  markDeleted(id) {
    const {entityType, record} = this.rowsById.get(id);
    this.putRecord(entityType, record, {isDeleted: true});
  }

  findRecord(id) {
    const row = this.rowsById.get(id);
    return row && !row.isDeleted ? row.record : undefined;
  }

  listRecords(entityType, {isDeleted = false, afterRevision = 0} = {}) {
    return [...this.rowsById.values()]
      .filter(
        row =>
          row.entityType === entityType &&
          row.isDeleted === isDeleted &&
          row.revision > afterRevision,
      )
      .map(row => row.record);
  }

  getChanges(afterRevision) {
    return {
      records: mapEntityTypes(entityType =>
        this.listRecords(entityType, {afterRevision}),
      ),
      deletedIds: mapEntityTypes(entityType =>
        this.listRecords(entityType, {afterRevision, isDeleted: true}).map(
          record => record.id,
        ),
      ),
    };
  }
}

module.exports = RecordTable;
