import parseDraft from '../utilities/drafts/parseDraft';
import ApiError from './ApiError';
import httpClient from './httpClient';

const DRAFT_TIMEOUT_MS = 60_000;

/**
 * Resolves to the validated fields of a new draft. Rejects on a timeout, on a
 * failed draft and on invalid output.
 *
 * @param {import('./apiSchema').DraftParametersRequest} request
 */
export const postDraftRequest = async request => {
  const {data, status} = await httpClient.post('/ai/draft', request, {
    timeout: DRAFT_TIMEOUT_MS,
  });
  if (data.status !== 'done') {
    throw new ApiError({
      code: 'draft_failed',
      message: `POST /ai/draft returned status "${data.status}"`,
      status,
    });
  }
  return parseDraft(request.kind, data.draft);
};
