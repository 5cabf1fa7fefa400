const DAILY_DRAFT_LIMIT = 30;
const DRAFT_REQUEST = {
  kind: 'npc',
  prompt: 'A nervous bell-founder',
  tone: 'neutral',
  language: 'en',
};

/** Requests drafts until the `aiUsesToday` of a new profile is at the limit. */
const exhaustDraftQuota = async api => {
  for (let useCount = 0; useCount < DAILY_DRAFT_LIMIT; useCount++) {
    await api.post('/ai/draft', DRAFT_REQUEST);
  }
};

export default exhaustDraftQuota;
