/**
 * Android selects a font by file name and iOS by PostScript name, so each face
 * is its own family and no style sets `fontWeight` or `fontStyle`.
 */
export const fonts = {
  display: 'Fraunces-SemiBold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  prose: 'Literata-Regular',
  proseItalic: 'Literata-Italic',
  proseBold: 'Literata-SemiBold',
  proseBoldItalic: 'Literata-SemiBoldItalic',
};

export const MAX_FONT_SCALE = 2;

/** As in the platforms' own text styles, large variants grow less than body text. */
export const MAX_FONT_SCALE_BY_VARIANT = {
  display: 1.2,
  title: 1.5,
  heading: 1.6,
  subheading: 1.7,
};

export const typography = {
  display: {fontFamily: fonts.display, fontSize: 36, lineHeight: 44},
  title: {fontFamily: fonts.display, fontSize: 28, lineHeight: 34},
  heading: {fontFamily: fonts.display, fontSize: 20, lineHeight: 26},
  subheading: {fontFamily: fonts.display, fontSize: 18, lineHeight: 24},
  rowTitle: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 23},
  secondary: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  action: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  chip: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 16},
  sectionLabel: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  prose: {fontFamily: fonts.prose, fontSize: 17, lineHeight: 27},
};
