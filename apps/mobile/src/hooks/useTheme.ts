import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { THEMES, type Theme } from '../constants/theme';

export const ThemeContext = createContext(THEMES.light);

/** The system text scale, read once for the whole tree. */
export const FontScaleContext = createContext(1);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useFontScale(): number {
  return use(FontScaleContext);
}

/** Builds a stylesheet once per theme and returns the hook that selects it. */
export function createStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles) {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
