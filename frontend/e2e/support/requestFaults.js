import {API_URL} from './servers';

/** Every later request to `path` fails with a network error. */
export const failRequests = (page, path) =>
  page.route(API_URL + path, route => route.abort());

/** Every later request to `path` stays pending. */
export const stallRequests = (page, path) =>
  page.route(API_URL + path, () => {});
