import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { THEMES } from '../../constants/theme';
import { FontScaleContext, ThemeContext } from '../../hooks/useTheme';
import { useThemeStore } from '../../store/themeStore';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = useThemeStore((state) => state.preference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ThemeContext>
  );
}
