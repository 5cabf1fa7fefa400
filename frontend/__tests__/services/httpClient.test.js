import httpClient, {configureHttpClient} from '../../src/services/httpClient';
import createAxiosAdapter from '../support/createAxiosAdapter';

const onUnauthorized = jest.fn();

const requestWithResponse = (response, config) =>
  httpClient.get('/me', {
    ...config,
    adapter: createAxiosAdapter(
      {handleRequest: async () => response},
      new AbortController().signal,
    ),
  });

beforeEach(() => {
  onUnauthorized.mockClear();
  configureHttpClient({
    baseUrl: 'http://api.test',
    getToken: () => 'abc',
    onUnauthorized,
  });
});

describe('httpClient', () => {
  it('rejects with the code and the field errors of the response', async () => {
    const body = {code: 'validation_error', fieldErrors: {name: ['blank']}};

    await expect(
      requestWithResponse({status: 400, body}),
    ).rejects.toMatchObject({
      name: 'ApiError',
      status: 400,
      code: 'validation_error',
      fieldErrors: {name: ['blank']},
    });
  });

  it('decodes the JSON error of a binary download', async () => {
    const download = requestWithResponse(
      {status: 429, body: {code: 'throttled'}},
      {responseType: 'arraybuffer'},
    );

    await expect(download).rejects.toMatchObject({code: 'throttled'});
  });

  it('names the HTML 413 of a proxy payload_too_large', async () => {
    const upload = requestWithResponse({
      status: 413,
      body: '<html>Too large</html>',
    });

    await expect(upload).rejects.toMatchObject({code: 'payload_too_large'});
  });

  it('does not end the session for a 401 that is not from the API', async () => {
    const request = requestWithResponse({
      status: 401,
      body: '<html>Log in</html>',
    });

    await expect(request).rejects.toMatchObject({code: 'unknown'});
    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
