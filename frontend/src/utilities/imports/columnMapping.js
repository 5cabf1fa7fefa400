import partition from 'lodash/partition';

const MAX_UNCOLLAPSED_COLUMN_COUNT = 12;

/**
 * Returns the columns of a report with their `index`, and with the fields of a
 * `columnMapping` that the server may not have previewed yet.
 */
export const applyColumnMapping = (columns, columnMapping) =>
  columns.map((column, index) => ({
    ...column,
    index,
    fieldName: columnMapping ? columnMapping[index] : column.fieldName,
  }));

/** Returns the mapping in which the columns that match `predicate` have `fieldName`. */
export const assignField = (columns, predicate, fieldName) =>
  columns.map(column => (predicate(column) ? fieldName : column.fieldName));

/** An unknown column that the user has not given another field. */
export const isUnassignedColumn = ({isUnknown, fieldName}) =>
  isUnknown && ['organizerNotes', 'body'].includes(fieldName);

/** Returns the columns to show in full, and the unknown columns of a wide table. */
export const partitionColumns = columns =>
  partition(
    columns,
    column =>
      columns.length <= MAX_UNCOLLAPSED_COLUMN_COUNT || !column.isUnknown,
  );
