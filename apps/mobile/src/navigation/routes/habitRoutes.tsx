// SKELETON
import { HabitDetailScreen } from '../../screens/habits/HabitDetailScreen';
import { RootStack } from '../RootStack';

export type HabitParamList = {
  HabitDetail: { habitId: string; date?: string };
};

export const habitRoutes = (
  <>
    <RootStack.Screen name="HabitDetail" component={HabitDetailScreen} />
  </>
);
