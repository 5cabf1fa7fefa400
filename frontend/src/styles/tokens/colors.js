const dark = {
  background: '#0E0C0C',
  surface: '#181414',
  surfaceRaised: '#231D1D',
  border: '#322A2A',
  text: '#F6F0EB',
  textSubtle: '#BDB2AB',
  textHint: '#968B85',
  primary: '#B5322D',
  accent: '#F2938A',
  accentContainer: '#34191A',
  highlight: '#E2B766',
  highlightContainer: '#2B2315',
  success: '#5FC596',
  warning: '#F0B04A',
  error: '#FF8A80',
};

const light = {
  background: '#F7F2EA',
  surface: '#FFFDF9',
  surfaceRaised: '#EFE7DB',
  border: '#E0D6C8',
  text: '#221A18',
  textSubtle: '#564B46',
  textHint: '#6E625C',
  primary: '#A92C28',
  accent: '#9C2723',
  accentContainer: '#F6E0DB',
  highlight: '#7A5410',
  highlightContainer: '#F5EACF',
  success: '#1B6E49',
  warning: '#875407',
  error: '#B3261E',
};

/** Colours that are equal in both themes. Covers are always night scenes. */
const shared = {
  onPrimary: '#FFFFFF',
  shadow: '#00000059',
  moon: '#FFE9C2',
  coverShade: dark.background,
  coverControl: '#0E0C0C99',
  onCover: dark.text,
  onCoverHighlight: dark.highlight,
};

export const themeColors = {
  dark: {...dark, ...shared},
  light: {...light, ...shared},
};

export const factionColors = {
  blue: '#58A6D6',
  green: '#7DB86B',
  violet: '#B58AE0',
  amber: '#E2A150',
  rose: '#E58A8A',
  teal: '#4FC1B4',
  pink: '#D98BC0',
  olive: '#C9C25A',
  indigo: '#8E9BE8',
  sand: '#B79B7E',
};

export const logoColors = {
  background: '#A32A26',
  glow: '#FFD27A',
  frame: '#FFF3E0',
  glass: '#3A0F0E',
  flame: '#FFC65C',
};

/** Returns the sky gradient and the silhouette colours, far to near. */
export const getCoverColors = hue => ({
  zenith: `hsl(${hue}, 46%, 17%)`,
  horizon: `hsl(${(hue + 32) % 360}, 54%, 43%)`,
  layers: [
    `hsl(${hue}, 35%, 29%)`,
    `hsl(${hue}, 32%, 20%)`,
    `hsl(${hue}, 28%, 11%)`,
  ],
});

/** Returns `hexColor` (#RRGGBB) at 15% opacity, for tinted backgrounds. */
export const getTintColor = hexColor => `${hexColor}26`;
