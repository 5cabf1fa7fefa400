import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import printStyles, {thumbnailColors} from '../../styles/components/print';

const BANNER = 'M7 7h46v16H7z';
const BANNER_MOUNTAINS = 'M7 23v-2l9-2 7 2 9-4 7 2 8-5 6 3v6z';
const BANNER_TITLE = 'M11 12h17';

/** Paths on a 60 by 84 page: two fills, then heading lines and text lines. */
const DRAWINGS = {
  playerSheets: {
    tint: BANNER,
    accent: BANNER_MOUNTAINS,
    headings: `${BANNER_TITLE}M8 30h12M8 57h16`,
    lines: 'M8 35h44M8 40h44M8 45h44M8 50h27M8 62h44M8 67h44M8 72h18',
  },
  organizerSheets: {
    tint: `${BANNER}M7 45h46v13H7zM7 62h46v13H7z`,
    accent: `${BANNER_MOUNTAINS}M7 45h1.5v13H7zM7 62h1.5v13H7z`,
    headings: `${BANNER_TITLE}M8 30h12`,
    lines: 'M8 35h44M8 40h30M12 49h37M12 54h22M12 66h37M12 71h28',
  },
  castList: {
    tint: BANNER,
    accent: BANNER_MOUNTAINS,
    headings: `${BANNER_TITLE}M8 30h16M8 57h12`,
    lines: [36, 42, 48, 63, 69, 75].map(y => `M8 ${y}h20m10 0h14`).join(''),
  },
  badges: {
    tint: [8, 26, 44, 62].map(y => `M6 ${y}h22v14H6zm26 0h22v14H32z`).join(''),
    accent: [19, 37, 55, 73].map(y => `M6 ${y}h22v3H6zm26 0h22v3H32z`).join(''),
    headings: [14, 32, 50, 68].map(y => `M11 ${y}h12m14 0h12`).join(''),
    lines: 'M30 5v74M3 24h54M3 42h54M3 60h54',
  },
  booklet: {
    tint: 'M7 7h46v38H7z',
    accent:
      'M7 45V34l9-6 7 5 10-10 7 7 7-9 6 6v18zM15 17a5 5 0 1 0 10 0a5 5 0 1 0-10 0',
    headings: 'M8 52h28',
    lines: 'M8 58h44M8 64h30m11 0h3M8 69h22m19 0h3M8 74h26m15 0h3',
  },
  handout: {
    tint: 'M4 4h52v76H4z',
    accent: 'M30 23l3 3-3 3-3-3zM18 25.7h24v.6H18z',
    headings: 'M18 18h24',
    lines: 'M11 36h38M11 42h38M11 48h38M11 54h38M11 60h20',
  },
};

const DocumentThumbnail = ({documentType}) => {
  const {tint, accent, headings, lines} = DRAWINGS[documentType];
  return (
    <View aria-hidden style={printStyles.thumbnail}>
      <Svg width="100%" height="100%" viewBox="0 0 60 84">
        <Path d={tint} fill={thumbnailColors.tint} />
        <Path d={accent} fill={thumbnailColors.accent} />
        <Path
          d={headings}
          stroke={thumbnailColors.heading}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path d={lines} stroke={thumbnailColors.line} strokeLinecap="round" />
      </Svg>
    </View>
  );
};

export default DocumentThumbnail;
