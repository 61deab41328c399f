import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { RootStack } from '../RootStack';

export type NotificationParamList = {
  NotificationSettings: undefined;
};

export const notificationRoutes = (
  <>
    <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);
