import { AccountScreen } from '../../screens/settings/AccountScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SyncStatusScreen } from '../../screens/settings/SyncStatusScreen';
import { RootStack } from '../RootStack';

export type SettingsParamList = {
  Account: undefined;
  Settings: undefined;
  SyncStatus: undefined;
};

export const settingsRoutes = (
  <>
    <RootStack.Screen name="Account" component={AccountScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
  </>
);
