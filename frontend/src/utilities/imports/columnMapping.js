import sortBy from 'lodash/sortBy';

export const INITIAL_COLUMN_COUNT = 8;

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

/** A long list starts collapsed, so its recognized columns come first. */
export const sortColumns = columns =>
  columns.length > INITIAL_COLUMN_COUNT
    ? sortBy(columns, 'isUnknown')
    : columns;
