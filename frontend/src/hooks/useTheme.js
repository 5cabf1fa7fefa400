import {useContext} from 'react';
import ThemeContext from '../context/ThemeContext';
import {themeColors} from '../styles/tokens/colors';

const useTheme = () => {
  const themeName = useContext(ThemeContext);
  return {themeName, colors: themeColors[themeName]};
};

export default useTheme;
