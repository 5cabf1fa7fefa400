import {createAction} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import {shallowEqual} from 'react-redux';
import {mapEntityTypes} from '../utilities/entityTypes';
import {
  allDataDeleted,
  cacheDropped,
  deviceStateLoaded,
  syncPageReceived,
} from './actions';

/** Payload: `{records?, deletedIds?}`, each by entity type as in a sync page. */
export const recordsChanged = createAction('records/changed');

const initialState = mapEntityTypes(() => ({}));

const updateRecordMap = (recordMap, records = [], deletedIds = []) => {
  const changedRecords = records.filter(
    record => !isEqual(record, recordMap[record.id]),
  );
  const removedIds = deletedIds.filter(id => id in recordMap);
  if (changedRecords.length === 0 && removedIds.length === 0) {
    return recordMap;
  }
  const nextRecordMap = {...recordMap};
  for (const record of changedRecords) {
    nextRecordMap[record.id] = record;
  }
  for (const id of removedIds) {
    delete nextRecordMap[id];
  }
  return nextRecordMap;
};

const applyChanges = (state, {records = {}, deletedIds = {}}) => {
  const nextState = mapEntityTypes(entityType =>
    updateRecordMap(
      state[entityType],
      records[entityType],
      deletedIds[entityType],
    ),
  );
  return shallowEqual(state, nextState) ? state : nextState;
};

/**
 * Holds `{[entityType]: {[id]: record}}`. Whatever did not change keeps its
 * identity. This is a plain reducer because Immer, which createSlice applies,
 * would traverse and freeze thousands of records.
 */
const recordsReducer = (state = initialState, {type, payload}) => {
  switch (type) {
    case deviceStateLoaded.type:
      return payload.cache.recordMaps;
    case recordsChanged.type:
    case syncPageReceived.type:
      return applyChanges(state, payload);
    case cacheDropped.type:
    case allDataDeleted.type:
      return initialState;
    default:
      return state;
  }
};

export default recordsReducer;
