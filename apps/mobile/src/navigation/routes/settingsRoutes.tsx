// SKELETON
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { RootStack } from '../RootStack';

export type SettingsParamList = {
  Settings: undefined;
};

export const settingsRoutes = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
  </>
);
