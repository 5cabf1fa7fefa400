/** Tells whether light text reads better than dark on `hexColor` (#RRGGBB). */
const isDarkColor = hexColor => {
  const [red, green, blue] = hexColor
    .match(/[0-9a-f]{2}/gi)
    .map(channel => parseInt(channel, 16));
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return luma < 120;
};

export default isDarkColor;
