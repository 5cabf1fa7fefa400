import {createContext} from 'react';

/** Holds the name of the active theme: 'dark' or 'light'. */
const ThemeContext = createContext('dark');

export default ThemeContext;
