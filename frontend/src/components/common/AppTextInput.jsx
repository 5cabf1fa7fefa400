import {TextInput} from 'react-native';
import useTheme from '../../hooks/useTheme';
import {MAX_FONT_SCALE} from '../../styles/tokens/typography';

/** A TextInput with the theme's placeholder, caret and keyboard colours. */
const AppTextInput = inputProps => {
  const {themeName, colors} = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textHint}
      cursorColor={colors.accent}
      keyboardAppearance={themeName}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
    />
  );
};

export default AppTextInput;
