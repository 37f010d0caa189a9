import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import useSettings from '../Hooks/useSettings';
import { DARK_THEME, LIGHT_THEME } from '../Themes';
import ThemeContext from './ThemeContext';

const ThemeProvider = ({ children }) => {
  const [{ appearance }] = useSettings();
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Applies the override to system views, such as the picker's list.
  useEffect(() => {
    Appearance.setColorScheme?.(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
