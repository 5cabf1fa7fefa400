import {StatusBar, useColorScheme} from 'react-native';
import ThemeContext from '../../context/ThemeContext';
import usePreference from '../../hooks/usePreference';

const BAR_STYLES = {dark: 'light-content', light: 'dark-content'};

/** Applies the chosen appearance, or the system's until one is chosen. */
const ThemeProvider = ({children}) => {
  const [appearance] = usePreference('appearance', 'system');
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = appearance === 'system' ? systemThemeName : appearance;
  return (
    <ThemeContext value={themeName}>
      <StatusBar barStyle={BAR_STYLES[themeName]} />
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
