import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useTheme } from '../hooks/useTheme';

export function NavigationProvider({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const isDark = scheme === 'dark';
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...colors, card: colors.surface, notification: colors.danger },
  };
  return (
    <NavigationContainer theme={theme} onReady={hideSplashScreen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}
