import './i18n';

import { preventAutoHideAsync } from 'expo-splash-screen';
import { Suspense, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppLockGate } from './components/appLock/AppLockGate';
import { DialogProvider } from './components/common/DialogProvider';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { SheetProvider } from './components/common/SheetProvider';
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
        <KeyboardProvider>
          <ThemeProvider>
            <ErrorBoundary>
              <RuntimeProvider services={services}>
                <AppLockGate>
                  <NavigationProvider>
                    <DialogProvider>
                      <SheetProvider>
                        <Suspense>
                          <RootNavigator />
                          <AppEffects />
                          {children}
                        </Suspense>
                      </SheetProvider>
                    </DialogProvider>
                  </NavigationProvider>
                  <ToastHost />
                </AppLockGate>
              </RuntimeProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
