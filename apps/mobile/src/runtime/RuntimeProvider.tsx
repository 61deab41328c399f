import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';

import { FONT_ASSETS } from '../constants/fonts';
import type { AppServices } from '../services/appServices';
import { createRuntime, type Runtime } from './runtime';
import { RuntimeContext } from './RuntimeContext';
import { prefetchStartupQueries } from './startupQueries';

interface RuntimeProviderProps {
  services: AppServices;
  children: ReactNode;
}

// An error retry or Android's activity recreation remounts the tree within one process, which must
// keep its single database connection and audio player.
const runtimesByServices = new WeakMap<AppServices, Runtime>();

async function loadRuntime(services: AppServices): Promise<Runtime> {
  const runtime = runtimesByServices.get(services) ?? (await createRuntime(services));
  runtimesByServices.set(services, runtime);
  await prefetchStartupQueries(runtime);
  return runtime;
}

/** Renders nothing, behind the splash screen, until fonts and local data are loaded. */
export function RuntimeProvider({ services, children }: RuntimeProviderProps) {
  const [result, setResult] = useState<{ runtime: Runtime } | { error: unknown }>();

  useEffect(() => {
    Promise.all([loadRuntime(services), loadAsync({ ...FONT_ASSETS, ...Ionicons.font })]).then(
      ([runtime]) => setResult({ runtime }),
      (error: unknown) => setResult({ error }),
    );
  }, [services]);

  if (!result) return null;
  if ('error' in result) throw result.error;
  return (
    <RuntimeContext value={result.runtime}>
      <QueryClientProvider client={result.runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
