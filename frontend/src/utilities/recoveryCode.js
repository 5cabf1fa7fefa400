const TOKEN_PATTERN = /^[0-9a-f]{40}$/;

/** Splits a token into the groups that the user reads and types. */
export const getRecoveryCodeGroups = token =>
  token.toUpperCase().match(/.{1,4}/g);

/** Returns the token of a code in any case and spacing, or null if it is malformed. */
export const parseRecoveryCode = code => {
  const token = code.toLowerCase().replace(/[^0-9a-z]/g, '');
  return TOKEN_PATTERN.test(token) ? token : null;
};
