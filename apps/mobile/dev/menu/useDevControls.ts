import { useNavigation } from '@react-navigation/native';
import { getAccount } from '@tidelle/api-client';
import { useEffect } from 'react';

import { useRuntime } from '../../src/runtime/RuntimeContext';
import { DevClock } from '../DevClock';

/** Returns the dev menu's actions and exposes them to end-to-end tests as `tidelleDev`. */
export function useDevControls() {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const controls = {
    async signIn(token: string) {
      const { data: account } = await getAccount({ client: runtime.api, auth: token });
      await runtime.session.startSession({ account, token });
    },
    advanceDays(dayCount: number) {
      if (runtime.clock instanceof DevClock) runtime.clock.advanceDays(dayCount);
      runtime.dateStore.getState().refreshDate();
    },
  };

  useEffect(() => {
    Object.assign(globalThis, { tidelleDev: { ...runtime, controls, navigation } });
  });

  return controls;
}
