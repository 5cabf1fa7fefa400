const {randomBytes, randomUUID} = require('node:crypto');
const HttpError = require('./HttpError');
const {PROFILE_SCHEMA, profileRoutes} = require('./profileRoutes');
const recordRoutes = require('./recordRoutes');
const RecordTable = require('./RecordTable');
const validateBody = require('./validateBody');

/** Handlers take `(request, api)`. */
const PUBLIC_ROUTES = {
  'GET /health': () => ({status: 200, body: {status: 'ok'}}),
  'POST /session/anonymous': ({body}, api) => {
    const {token, profile} = api.createSession(
      validateBody(PROFILE_SCHEMA, body),
    );
    return {
      status: 201,
      body: {profileId: profile.id, token, language: profile.language},
    };
  },
  'DELETE /me': ({token}, api) => {
    api.sessionsByToken.delete(token);
    return {status: 200, body: {}};
  },
};

/** Handlers take `(request, session)`. */
const AUTHENTICATED_ROUTES = {...profileRoutes, ...recordRoutes};

/**
 * An in-memory fake of the API's core routes, independent of the transport.
 * The contract tests run against both it and Django.
 */
class FakeApi {
  sessionsByToken = new Map();

  createSession(profileValues, token = randomBytes(20).toString('hex')) {
    const profile = {
      id: randomUUID(),
      createdAt: new Date().toISOString(),
      aiUsesToday: 0,
      aiDay: null,
      ...profileValues,
    };
    const session = {
      token,
      profile,
      table: new RecordTable(),
      feedbackMessages: [],
    };
    this.sessionsByToken.set(token, session);
    return session;
  }

  /**
   * @param {ReturnType<import('./parseRequest')>} request
   * @returns {{status: number, body?: object}}
   */
  handleRequest(request) {
    try {
      return this.dispatchRequest(request);
    } catch (error) {
      if (error instanceof HttpError) {
        return error.response;
      }
      throw error;
    }
  }

  dispatchRequest(request) {
    const {route, token} = request;
    if (route in PUBLIC_ROUTES) {
      return PUBLIC_ROUTES[route](request, this);
    }
    if (!this.sessionsByToken.has(token)) {
      throw new HttpError(
        'not_authenticated',
        'The token is missing or unknown',
      );
    }
    if (!(route in AUTHENTICATED_ROUTES)) {
      throw new HttpError('not_found', `The fake does not implement ${route}`);
    }
    return AUTHENTICATED_ROUTES[route](
      request,
      this.sessionsByToken.get(token),
    );
  }
}

module.exports = FakeApi;
