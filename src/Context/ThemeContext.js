import { createContext } from 'react';
import { LIGHT_THEME } from '../Themes';

const ThemeContext = createContext(LIGHT_THEME);

export default ThemeContext;
