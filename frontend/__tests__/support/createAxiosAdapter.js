import {setMaxListeners} from 'node:events';
import axios, {AxiosError, CanceledError} from 'axios';
import parseRequest from '../../dev/fakeServer/parseRequest';

const toRequest = config =>
  parseRequest({
    method: config.method,
    url: axios.getUri(config),
    authorization: config.headers.Authorization,
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  });

const toAxiosResponse = ({status = 200, body = '', headers}, config) => {
  const isJson = typeof body !== 'string';
  const text = isJson ? JSON.stringify(body) : body;
  return {
    status,
    config,
    headers: {
      'content-type': isJson ? 'application/json' : 'text/plain',
      ...headers,
    },
    data:
      config.responseType === 'arraybuffer'
        ? new Uint8Array(Buffer.from(text)).buffer
        : text,
  };
};

/** Rejects as axios does when the request's `timeout` elapses or its `signal` aborts. */
const waitForResponse = (pendingResponse, config, exitSignal) => {
  let timeoutId;
  return new Promise((resolve, reject) => {
    if (config.timeout) {
      timeoutId = setTimeout(
        () =>
          reject(new AxiosError('Timeout', AxiosError.ECONNABORTED, config)),
        config.timeout,
      );
    }
    config.signal?.addEventListener('abort', () =>
      reject(new CanceledError(null, config)),
    );
    exitSignal.addEventListener('abort', () => clearTimeout(timeoutId));
    pendingResponse.then(response => {
      if (!exitSignal.aborted) {
        resolve(response);
      }
    }, reject);
  }).finally(() => clearTimeout(timeoutId));
};

/**
 * Returns an axios adapter that calls a `TestServer` instead of opening a socket.
 * Once `exitSignal` aborts, pending requests never settle, as in a process that has exited.
 */
const createAxiosAdapter = (server, exitSignal) => {
  setMaxListeners(Infinity, exitSignal);
  return async config => {
    const result = await waitForResponse(
      server.handleRequest(toRequest(config)),
      config,
      exitSignal,
    );
    if (!result) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = toAxiosResponse(result, config);
    if (!config.validateStatus(response.status)) {
      throw new AxiosError(
        `Status ${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };
};

export default createAxiosAdapter;
