import type { Cycle, LocalDate } from '@tidelle/core';

import { CycleHistoryScreen } from '../../screens/cycle/CycleHistoryScreen';
import { DisclaimerScreen } from '../../screens/cycle/DisclaimerScreen';
import { LateGuideScreen } from '../../screens/cycle/LateGuideScreen';
import { PauseScreen } from '../../screens/cycle/PauseScreen';
import { PeriodEditorScreen } from '../../screens/cycle/PeriodEditorScreen';
import { DayLogScreen } from '../../screens/dayLog/DayLogScreen';
import { MODAL_OPTIONS, RootStack } from '../RootStack';

export type CycleParamList = {
  CycleHistory: undefined;
  DayLog: { date: LocalDate };
  Disclaimer: undefined;
  LateGuide: undefined;
  Pause: undefined;
  PeriodEditor: { cycle?: Cycle; suggestedStartDate?: LocalDate };
};

export const cycleRoutes = (
  <>
    <RootStack.Screen name="CycleHistory" component={CycleHistoryScreen} />
    <RootStack.Screen name="DayLog" component={DayLogScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen name="Disclaimer" component={DisclaimerScreen} />
    <RootStack.Screen name="LateGuide" component={LateGuideScreen} />
    <RootStack.Screen name="Pause" component={PauseScreen} />
    <RootStack.Screen name="PeriodEditor" component={PeriodEditorScreen} options={MODAL_OPTIONS} />
  </>
);
