import {sizes, spacing} from '../tokens/spacing';

// Styles for safe-area insets, which are known only at run time.

export const getTopInsetStyle = (insets, extraPadding = 0) => ({
  // The top inset is 0 where the status bar is hidden, as on an iPhone in landscape.
  paddingTop: Math.max(insets.top, spacing.sm) + extraPadding,
});

export const getBottomInsetStyle = (insets, extraPadding = 0) => ({
  paddingBottom: insets.bottom + extraPadding,
});

export const getSideInsetStyle = insets => ({
  paddingLeft: insets.left,
  paddingRight: insets.right,
});

/** A cover that grew with its title would put the moon behind the text. */
export const getCoverHeightStyle = insets => ({
  maxHeight: insets.top + sizes.coverHeight,
});

/** The end of the content scrolls clear of the "+" button and the home bar. */
export const getScrollContentStyle = insets => ({
  ...getBottomInsetStyle(insets, sizes.floatingButton + spacing.xl),
  paddingHorizontal: sizes.screenMargin,
});
