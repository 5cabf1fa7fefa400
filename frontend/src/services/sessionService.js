import httpClient from './httpClient';

/** @typedef {import('./apiSchema').Profile} Profile */

/**
 * @param {Profile['language']} language
 * @returns {Promise<import('./apiSchema').Session>}
 */
export const createAnonymousSession = async language => {
  const {data} = await httpClient.post('/session/anonymous', {language});
  return data;
};

/**
 * @param {string} token
 * @returns {Promise<Profile>} The profile that `token` belongs to.
 */
export const fetchProfile = async token => {
  const {data} = await httpClient.get('/me', {
    headers: {Authorization: `Bearer ${token}`},
  });
  return data;
};

/**
 * @param {Profile['language']} language
 * @returns {Promise<Profile>}
 */
export const updateProfileLanguage = async language => {
  const {data} = await httpClient.put('/me', {language});
  return data;
};

/** Deletes every row of the profile. Repeating it is safe. */
export const deleteProfile = async () => {
  await httpClient.delete('/me');
};
