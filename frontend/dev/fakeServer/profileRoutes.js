const Joi = require('joi');
const createCannedDraft = require('./createCannedDraft');
const HttpError = require('./HttpError');
const validateBody = require('./validateBody');

const DAILY_DRAFT_LIMIT = 30;

const PROFILE_SCHEMA = Joi.object({
  language: Joi.valid('en', 'de', 'es').required(),
});
const DRAFT_REQUEST_SCHEMA = PROFILE_SCHEMA.keys({
  kind: Joi.valid('adventure', 'npc', 'location').required(),
  prompt: Joi.string()
    .pattern(/^.{10,1000}$/su)
    .required(),
});
const FEEDBACK_SCHEMA = Joi.object({
  text: Joi.string()
    .pattern(/^.{1,2000}$/su)
    .required(),
  appVersion: Joi.string().required(),
});

const generateDraft = ({body}, {profile}) => {
  const {kind, language} = validateBody(DRAFT_REQUEST_SCHEMA, body);
  const today = new Date().toISOString().slice(0, 10);
  const useCount = profile.aiDay === today ? profile.aiUsesToday : 0;
  if (useCount >= DAILY_DRAFT_LIMIT) {
    throw new HttpError('ai_limit_reached', `aiUsesToday is ${useCount}`);
  }
  Object.assign(profile, {aiDay: today, aiUsesToday: useCount + 1});
  return {
    status: 200,
    body: {status: 'done', draft: createCannedDraft(kind, language)},
  };
};

const getSyncPage = ({query}, {profile, table}) => {
  const cursor = Number(query.cursor ?? 0);
  if (cursor > table.revision) {
    throw new HttpError(
      'cursor_expired',
      `cursor ${cursor} is ahead of the server`,
    );
  }
  return {
    status: 200,
    body: {
      cursor: String(table.revision),
      hasNextPage: false,
      profile,
      ...table.getChanges(cursor),
    },
  };
};

const profileRoutes = {
  'GET /me': (request, {profile}) => ({status: 200, body: profile}),
  'PUT /me': ({body}, {profile}) => ({
    status: 200,
    body: Object.assign(profile, validateBody(PROFILE_SCHEMA, body)),
  }),
  'GET /sync': getSyncPage,
  'GET /export': (request, {table}) => ({
    status: 200,
    body: {
      schemaVersion: 1,
      exportedAt: new Date().toISOString(),
      ...table.getChanges(0).records,
    },
  }),
  'POST /ai/draft': generateDraft,
  'POST /feedback': ({body}, {feedbackMessages}) => {
    const feedback = validateBody(FEEDBACK_SCHEMA, body);
    feedbackMessages.push(feedback);
    return {status: 201, body: feedback};
  },
};

module.exports = {PROFILE_SCHEMA, profileRoutes};
