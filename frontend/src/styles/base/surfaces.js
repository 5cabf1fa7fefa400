import {radius} from '../tokens/spacing';

/** Returns the fill and border that cards, fields and chips share. */
export const getSurfaceStyle = (colors, borderRadius = radius.card) => ({
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius,
});

/** Returns a square of `size` points that centres its content. */
export const getSquareStyle = (size, borderRadius) => ({
  width: size,
  height: size,
  borderRadius,
  alignItems: 'center',
  justifyContent: 'center',
});

/** Returns a background in a colour that comes from a record. */
export const getFillStyle = backgroundColor => ({backgroundColor});
