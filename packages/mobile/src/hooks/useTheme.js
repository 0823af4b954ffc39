import { StyleSheet, useColorScheme } from 'react-native';

import { themes } from '../constants/theme';
import { usePreferencesStore } from '../stores/preferencesStore';

export function useTheme() {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'light' ? themes.light : themes.dark;
}

/** Returns a hook that gives the styles for the current theme. */
export function createThemedStyles(buildStyles) {
  const darkStyles = StyleSheet.create(buildStyles(themes.dark.colors));
  const lightStyles = StyleSheet.create(buildStyles(themes.light.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
