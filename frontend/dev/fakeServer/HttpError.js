const STATUS_BY_CODE = {
  validation_error: 400,
  not_authenticated: 401,
  not_found: 404,
  conflict: 409,
  cursor_expired: 410,
  ai_limit_reached: 429,
};

/** An error response in the API's format. */
class HttpError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.response = {
      status: STATUS_BY_CODE[code],
      body: {code, message, ...details},
    };
  }
}

module.exports = HttpError;
