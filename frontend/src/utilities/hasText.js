/** Returns whether `text` contains anything other than whitespace. */
const hasText = (text = '') => /\S/.test(text);

export default hasText;
