import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
  type StackScreenProps,
} from '@react-navigation/stack';

import type { AuthParamList } from './routes/authRoutes';
import type { CircleParamList } from './routes/circleRoutes';
import type { CycleParamList } from './routes/cycleRoutes';
import type { HabitParamList } from './routes/habitRoutes';
import type { InsightParamList } from './routes/insightRoutes';
import type { NotificationParamList } from './routes/notificationRoutes';
import type { PremiumParamList } from './routes/premiumRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';
import type { SharingParamList } from './routes/sharingRoutes';
import type { TransferParamList } from './routes/transferRoutes';
import type { WellbeingParamList } from './routes/wellbeingRoutes';

export type TabParamList = Record<
  'Today' | 'Calendar' | 'Habits' | 'Wellbeing' | 'Circle',
  undefined
>;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Legal: { document: 'privacy' | 'terms' };
} & AuthParamList &
  CircleParamList &
  CycleParamList &
  HabitParamList &
  InsightParamList &
  NotificationParamList &
  PremiumParamList &
  SettingsParamList &
  SharingParamList &
  TransferParamList &
  WellbeingParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

export const RootStack = createStackNavigator<RootStackParamList>();

/** A full-screen form or player that enters from the bottom. */
export const MODAL_OPTIONS: StackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
  // The screen below keeps its layout, so closing does not wait for it.
  detachPreviousScreen: false,
};
