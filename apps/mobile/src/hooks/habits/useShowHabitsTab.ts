import { StackActions, useNavigation } from '@react-navigation/native';

/** The returned function closes the screens above the tabs and selects Habits. */
export function useShowHabitsTab(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Habits' }));
}
