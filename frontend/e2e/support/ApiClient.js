import kebabCase from 'lodash/kebabCase';

/** Calls the API as one profile. */
class ApiClient {
  static async createProfile(baseUrl, language = 'en') {
    const session = await new ApiClient(baseUrl).post('/session/anonymous', {
      language,
    });
    return new ApiClient(baseUrl, session);
  }

  constructor(baseUrl, {token, profileId} = {}) {
    this.baseUrl = baseUrl;
    this.token = token;
    this.profileId = profileId;
  }

  /** Resolves to `{status, body}` for any status. */
  async sendRequest(method, path, body) {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && {Authorization: `Bearer ${this.token}`}),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {status: response.status, body: text ? JSON.parse(text) : null};
  }

  /** Resolves to the response body, and rejects on an error status. */
  async fetchBody(method, path, requestBody) {
    const {status, body} = await this.sendRequest(method, path, requestBody);
    if (status >= 400) {
      throw new Error(
        `${method} ${path} returned ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body;
  }

  get = path => this.fetchBody('GET', path);
  post = (path, body) => this.fetchBody('POST', path, body);
  put = (path, body) => this.fetchBody('PUT', path, body);
  delete = path => this.fetchBody('DELETE', path);

  createRecord(entityType, values) {
    return this.post(`/${kebabCase(entityType)}`, values);
  }

  /** The server gives the imported records new ids. */
  importRecords(records) {
    return this.post('/import', {
      schemaVersion: 1,
      exportedAt: new Date().toISOString(),
      ...records,
    });
  }

  async listRecords(entityType) {
    const exportDocument = await this.get('/export');
    return exportDocument[entityType];
  }
}

export default ApiClient;
