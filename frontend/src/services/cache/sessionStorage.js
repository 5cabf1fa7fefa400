import {readValue, removeKeys, writeValue} from './deviceStorage';

const SESSION_KEY = 'session';
const DELETION_PENDING_KEY = 'isDeletionPending';

/** @typedef {{token: string, profile: import('../apiSchema').Profile}} Session */

/** @returns {Promise<Session | null>} */
export const loadSession = () => readValue(SESSION_KEY);

/** @param {Session} session */
export const saveSession = session => writeValue(SESSION_KEY, session);

export const removeSession = () =>
  removeKeys([SESSION_KEY, DELETION_PENDING_KEY]);

export const loadDeletionPending = async () =>
  (await readValue(DELETION_PENDING_KEY)) === true;

export const markDeletionPending = () => writeValue(DELETION_PENDING_KEY, true);

export const unmarkDeletionPending = () => removeKeys([DELETION_PENDING_KEY]);
