/** A failed API request. The app translates `code` and never shows `message`. */
export default class ApiError extends Error {
  /**
   * @param {object} details
   * @param {string} details.code
   * @param {string} details.message
   * @param {number | null} [details.status] Null when no response arrived.
   * @param {object} [details.body] The decoded response body.
   */
  constructor({code, message, status = null, body = {}}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.body = body;
    this.fieldErrors = body.fieldErrors ?? {};
  }

  /** No network, a timeout or a 5xx. The request may still have been applied. */
  get isConnectionFailure() {
    return this.code === 'network_error' || this.status >= 500;
  }
}
