import { StyleSheet } from 'react-native';
import useTheme from './useTheme';

const lightStyleSheets = new WeakMap();
const darkStyleSheets = new WeakMap();

/**
 * Returns the StyleSheet for `createStyles(theme)`, built once for each theme.
 * `createStyles` is the cache key, so declare it at module level.
 */
const useStyles = createStyles => {
  const theme = useTheme();
  const cache = theme.isDark ? darkStyleSheets : lightStyleSheets;
  if (!cache.has(createStyles)) {
    cache.set(createStyles, StyleSheet.create(createStyles(theme)));
  }
  return cache.get(createStyles);
};

export default useStyles;
