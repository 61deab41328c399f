import { AccountScreen } from '../../screens/settings/AccountScreen';
import { AddEmailCodeScreen } from '../../screens/settings/AddEmailCodeScreen';
import { AddEmailScreen } from '../../screens/settings/AddEmailScreen';
import { AppLockScreen } from '../../screens/settings/AppLockScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SyncStatusScreen } from '../../screens/settings/SyncStatusScreen';
import { RootStack } from '../RootStack';

export type SettingsParamList = {
  Account: undefined;
  AddEmail: undefined;
  AddEmailCode: { email: string };
  AppLock: undefined;
  DeleteAccount: undefined;
  Settings: undefined;
  SyncStatus: undefined;
};

export const settingsRoutes = (
  <>
    <RootStack.Screen name="Account" component={AccountScreen} />
    <RootStack.Screen name="AddEmail" component={AddEmailScreen} />
    <RootStack.Screen name="AddEmailCode" component={AddEmailCodeScreen} />
    <RootStack.Screen name="AppLock" component={AppLockScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
  </>
);
