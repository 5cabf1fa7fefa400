import httpClient from './httpClient';

/** @param {import('./apiSchema').FeedbackRequest} feedback */
export const postFeedback = async feedback => {
  await httpClient.post('/feedback', feedback);
};
