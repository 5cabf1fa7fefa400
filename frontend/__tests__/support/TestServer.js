import FakeApi from '../../dev/fakeServer/FakeApi';
import {deleteWithDependants} from '../../dev/fakeServer/recordRules';

/**
 * The in-memory fake with a request log and fault injection.
 * A `route` has the form `PUT /roles/:id`.
 */
class TestServer {
  api = new FakeApi();
  requests = [];
  isReachable = true;
  stubs = [];

  /** The newest session: `{token, profile, table, feedbackMessages}`. Undefined after `DELETE /me`. */
  get session() {
    return [...this.api.sessionsByToken.values()].at(-1);
  }

  getRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  getRecords(entityType) {
    return this.session.table.listRecords(entityType);
  }

  /** Like `updateRecord` and `deleteRecord`, acts as another device would. */
  addRecords(records) {
    this.session.table.putDocument(records);
  }

  updateRecord(id, changes) {
    this.session.table.updateRecord(id, changes);
  }

  deleteRecord(id) {
    deleteWithDependants(this.session.table, id);
  }

  /** Every later request with an existing token gets a 401. */
  revokeSessions() {
    this.api.sessionsByToken.clear();
  }

  /**
   * Answers `route` with `response`: `{status = 200, body, headers}`, null for a network
   * error, or a function of the request that returns or resolves to either.
   */
  stubRoute(route, response, {times = Infinity} = {}) {
    const getResponse =
      typeof response === 'function' ? response : () => response;
    this.stubs.unshift({route, getResponse, remainingCount: times});
  }

  /** The next request to `route` fails without being applied. */
  failNextRequest(route, {status = 500, code = 'server_error'} = {}) {
    const body = {code, message: `Injected failure of ${route}`};
    this.stubRoute(route, {status, body}, {times: 1});
  }

  /** The next request to `route` is applied, but its response is lost. */
  dropNextResponse(route) {
    const applyWithoutResponse = request => {
      this.api.handleRequest(request);
      return null;
    };
    this.stubRoute(route, applyWithoutResponse, {times: 1});
  }

  /** The next request to `route` stays pending until the returned function is called. */
  pauseNextRequest(route) {
    let resumeRequest;
    const resumed = new Promise(resolve => {
      resumeRequest = resolve;
    });
    const applyWhenResumed = request =>
      resumed.then(() => this.api.handleRequest(request));
    this.stubRoute(route, applyWhenResumed, {times: 1});
    return resumeRequest;
  }

  async handleRequest(request) {
    if (!this.isReachable) {
      return null;
    }
    this.requests.push(request);
    const stub = this.stubs.find(
      ({route, remainingCount}) =>
        route === request.route && remainingCount > 0,
    );
    if (!stub) {
      return this.api.handleRequest(request);
    }
    stub.remainingCount -= 1;
    return stub.getResponse(request);
  }
}

export default TestServer;
