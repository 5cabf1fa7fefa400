import {Text} from 'react-native';
import useStyles from '../../hooks/useStyles';
import text, {textColorStyles} from '../../styles/base/text';
import {
  MAX_FONT_SCALE,
  MAX_FONT_SCALE_BY_VARIANT,
} from '../../styles/tokens/typography';

/** `variant` names a typography token and `color` a colour token. */
const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) => {
  const colorStyles = useStyles(textColorStyles);
  return (
    <Text
      maxFontSizeMultiplier={
        MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE
      }
      style={[
        text[variant],
        colorStyles[color],
        isCentered && text.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
