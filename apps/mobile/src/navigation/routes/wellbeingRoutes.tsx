import type { BreathingPattern } from '@tidelle/core';

import { DarkTheme } from '../../components/wellbeing/DarkTheme';
import { BreathingScreen } from '../../screens/wellbeing/BreathingScreen';
import { DownloadsScreen } from '../../screens/wellbeing/DownloadsScreen';
import { PlayerScreen } from '../../screens/wellbeing/PlayerScreen';
import { MODAL_OPTIONS, RootStack } from '../RootStack';

export type WellbeingParamList = {
  Breathing: { pattern: BreathingPattern };
  Downloads: undefined;
  Player: undefined;
};

export const wellbeingRoutes = (
  <>
    <RootStack.Screen name="Downloads" component={DownloadsScreen} />
    <RootStack.Group
      screenOptions={MODAL_OPTIONS}
      screenLayout={({ children }) => <DarkTheme>{children}</DarkTheme>}
    >
      <RootStack.Screen name="Breathing" component={BreathingScreen} />
      <RootStack.Screen name="Player" component={PlayerScreen} />
    </RootStack.Group>
  </>
);
