html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws neither a focus outline nor a permanent scrollbar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * On a phone, a covered screen keeps its layout. In a browser, React Navigation sets
 * `display: none`, so that every row measures 0 and FlashList mounts them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

@font-face {
  font-family: 'Inter-Regular';
  src: url('/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Fraunces-SemiBold';
  src: url('/fonts/Fraunces-SemiBold.ttf');
}

@font-face {
  font-family: 'Literata-Regular';
  src: url('/fonts/Literata-Regular.ttf');
}

@font-face {
  font-family: 'Literata-Italic';
  src: url('/fonts/Literata-Italic.ttf');
}

@font-face {
  font-family: 'Literata-SemiBold';
  src: url('/fonts/Literata-SemiBold.ttf');
}

@font-face {
  font-family: 'Literata-SemiBoldItalic';
  src: url('/fonts/Literata-SemiBoldItalic.ttf');
}

@font-face {
  font-family: 'FontAwesome6Free-Solid';
  src: url('/fonts/FontAwesome6_Solid.ttf');
}

@font-face {
  font-family: 'FontAwesome6Free-Regular';
  src: url('/fonts/FontAwesome6_Regular.ttf');
}
