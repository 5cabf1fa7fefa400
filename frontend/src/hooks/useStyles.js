import {useContext} from 'react';
import ThemeContext from '../context/ThemeContext';

/** Returns the active theme's sheet from a `createThemedStyles` result. */
const useStyles = themedStyles => themedStyles[useContext(ThemeContext)];

export default useStyles;
