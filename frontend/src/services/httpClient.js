import axios from 'axios';
import isPlainObject from 'lodash/isPlainObject';
import ApiError from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** For requests that upload or download a whole file. */
export const FILE_TRANSFER_TIMEOUT_MS = 180_000;

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  responseType: 'json',
  // A captive portal answers 200 with HTML, which must fail the request.
  transitional: {silentJSONParsing: false},
});

let sessionCallbacks = {getToken: () => null, onUnauthorized: () => {}};

export const configureHttpClient = ({baseUrl, getToken, onUnauthorized}) => {
  httpClient.defaults.baseURL = baseUrl;
  sessionCallbacks = {getToken, onUnauthorized};
};

// The body is empty when it is not JSON, as from a reverse proxy.
const readErrorBody = ({config, data}) => {
  if (config.responseType === 'arraybuffer') {
    return new Response(data).json().catch(() => ({}));
  }
  return isPlainObject(data) ? data : {};
};

const getFallbackCode = status => {
  if (status >= 500) {
    return 'server_error';
  }
  return status === 413 ? 'payload_too_large' : 'unknown';
};

const createApiError = async error => {
  const {message, response} = error;
  if (!response?.status || response.status < 400) {
    const code = axios.isCancel(error) ? 'canceled' : 'network_error';
    return new ApiError({code, message});
  }
  const body = await readErrorBody(response);
  return new ApiError({
    code: body.code ?? getFallbackCode(response.status),
    message: body.message ?? message,
    status: response.status,
    body,
  });
};

httpClient.interceptors.request.use(config => {
  const token = sessionCallbacks.getToken();
  if (token && !config.headers.Authorization) {
    config.headers.Authorization = `Bearer ${token}`;
  }
  return config;
});

httpClient.interceptors.response.use(undefined, async error => {
  const apiError = await createApiError(error);
  if (apiError.code === 'not_authenticated') {
    sessionCallbacks.onUnauthorized();
  }
  throw apiError;
});

export default httpClient;
