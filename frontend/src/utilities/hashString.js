const MODULUS = 2147483647;

/** Returns a non-negative integer that depends only on `text`. */
const hashString = text =>
  [...text].reduce(
    (hash, character) => (hash * 131 + character.codePointAt(0)) % MODULUS,
    7,
  );

export default hashString;
