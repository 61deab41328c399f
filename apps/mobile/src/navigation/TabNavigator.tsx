import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { CircleScreen } from '../screens/circle/CircleScreen';
import { HabitsScreen } from '../screens/habits/HabitsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { WellbeingScreen } from '../screens/wellbeing/WellbeingScreen';
import type { TabParamList } from './RootStack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Habits" component={HabitsScreen} />
      <Tabs.Screen name="Wellbeing" component={WellbeingScreen} />
      <Tabs.Screen name="Circle" component={CircleScreen} />
    </Tabs.Navigator>
  );
}
