import {weakMapMemoize} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

const EMPTY_LIST = Object.freeze([]);

// Each result is cached for as long as its record map is in use.
const listRecords = weakMapMemoize(recordMap => Object.values(recordMap));

const groupRecords = weakMapMemoize((recordMap, fieldName) =>
  groupBy(listRecords(recordMap), fieldName),
);

export const selectRecordMap = (state, entityType) => state.records[entityType];

export const selectRecord = (state, entityType, id) =>
  selectRecordMap(state, entityType)[id];

/** The list is in no defined order and is shared: sort a copy of it. */
export const selectRecordList = (state, entityType) =>
  listRecords(selectRecordMap(state, entityType));

export const selectRecordCount = state =>
  sumBy(
    Object.values(state.records),
    recordMap => listRecords(recordMap).length,
  );

/** Selects the records whose `fieldName` equals `value`, in no defined order. */
export const selectRecordsByField = (state, entityType, fieldName, value) =>
  groupRecords(selectRecordMap(state, entityType), fieldName)[value] ??
  EMPTY_LIST;
