import last from 'lodash/last';

const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

/** Returns the initials of the first and the last word of `name`. */
const getInitials = name => {
  const initials = name
    .split(/\s+/)
    .flatMap(word => word.match(LETTER_OR_DIGIT_PATTERN) ?? []);
  const [firstInitial = '?', ...otherInitials] = initials;
  return `${firstInitial}${last(otherInitials) ?? ''}`.toUpperCase();
};

export default getInitials;
