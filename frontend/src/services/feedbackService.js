import httpClient from './httpClient';

/** @param {import('./apiSchema').Feedback} feedback */
export const postFeedback = async feedback => {
  await httpClient.post('/feedback', feedback);
};
