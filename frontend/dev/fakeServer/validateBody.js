const HttpError = require('./HttpError');

/** Returns `body` with the defaults of the Joi `schema` and without unknown keys. */
const validateBody = (schema, body) => {
  const {value, error} = schema.required().validate(body, {stripUnknown: true});
  if (error) {
    const [{path, message}] = error.details;
    throw new HttpError('validation_error', message, {
      fieldErrors: {[path[0]]: [message]},
    });
  }
  return value;
};

module.exports = validateBody;
