import './i18n';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Suspense, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppLockGate } from './components/appLock/AppLockGate';
import { DialogProvider } from './components/common/DialogProvider';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { ThemeProvider } from './components/common/ThemeProvider';
import { ToastHost } from './components/common/ToastHost';
import { NavigationProvider } from './navigation/NavigationProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { AppEffects } from './runtime/AppEffects';
import { RuntimeProvider } from './runtime/RuntimeProvider';
import type { AppServices } from './services/appServices';

void preventAutoHideAsync();

interface AppProps {
  services: AppServices;
  /** Rendered beside the navigator, inside every provider. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ErrorBoundary>
            <RuntimeProvider services={services}>
              <AppLockGate>
                <NavigationProvider>
                  <DialogProvider>
                    <BottomSheetModalProvider>
                      <Suspense>
                        <RootNavigator />
                        <AppEffects />
                        {children}
                      </Suspense>
                    </BottomSheetModalProvider>
                  </DialogProvider>
                </NavigationProvider>
                <ToastHost />
              </AppLockGate>
            </RuntimeProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
