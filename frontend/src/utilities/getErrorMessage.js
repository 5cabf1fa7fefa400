/** Translates `error.code`. An error without a known code gets a general text. */
const getErrorMessage = (t, error) =>
  t([`errors.${error.code}`, 'errors.unknown']);

export default getErrorMessage;
