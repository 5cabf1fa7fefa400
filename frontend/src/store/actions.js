import {createAction} from '@reduxjs/toolkit';

// The actions that more than one slice handles.

/** Payload: `{session, isDeletionPending, preferences, cache}`. */
export const deviceStateLoaded = createAction('app/deviceStateLoaded');

/** Payload: a page of `GET /sync`. */
export const syncPageReceived = createAction('app/syncPageReceived');

export const cacheDropped = createAction('app/cacheDropped');

export const allDataDeleted = createAction('app/allDataDeleted');
