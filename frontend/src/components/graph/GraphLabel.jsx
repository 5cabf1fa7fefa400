import {Text as SvgText} from 'react-native-svg';
import useTheme from '../../hooks/useTheme';
import {fonts} from '../../styles/tokens/typography';
import {LABEL_FONT_SIZE} from '../../utilities/graph/createLabelPlacer';

const BASELINE_OFFSET = LABEL_FONT_SIZE * 0.35;

/** SVG text with an outline that keeps it legible over edges. */
const GraphLabel = ({label, color = 'text', fontFamily = fonts.semiBold}) => {
  const {colors} = useTheme();
  const textProps = {
    x: label.x,
    y: label.y + BASELINE_OFFSET,
    fontFamily,
    fontSize: LABEL_FONT_SIZE,
    textAnchor: 'middle',
  };

  return (
    <>
      <SvgText
        {...textProps}
        fill={colors.surface}
        stroke={colors.surface}
        strokeWidth={3}
        strokeLinejoin="round">
        {label.text}
      </SvgText>
      <SvgText {...textProps} fill={colors[color]}>
        {label.text}
      </SvgText>
    </>
  );
};

export default GraphLabel;
