import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { THEMES } from '../../constants/theme';
import { ThemeContext } from '../../hooks/useTheme';
import { SheetProvider } from '../common/SheetProvider';

/** The players are dark in either app theme, because they are often used in bed. */
export function DarkTheme({ children }: { children: ReactNode }) {
  return (
    <ThemeContext value={THEMES.dark}>
      {useIsFocused() && <StatusBar style="light" />}
      {/* A sheet takes the theme of its provider. */}
      <SheetProvider>{children}</SheetProvider>
    </ThemeContext>
  );
}
