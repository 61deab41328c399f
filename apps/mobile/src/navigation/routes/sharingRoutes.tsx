// SKELETON
import { ShareCycleScreen } from '../../screens/sharing/ShareCycleScreen';
import { GoogleCalendarScreen } from '../../screens/sharing/GoogleCalendarScreen';
import { RootStack } from '../RootStack';

export type SharingParamList = {
  ShareCycle: undefined;
  GoogleCalendar: undefined;
};

export const sharingRoutes = (
  <>
    <RootStack.Screen name="ShareCycle" component={ShareCycleScreen} />
    <RootStack.Screen name="GoogleCalendar" component={GoogleCalendarScreen} />
  </>
);
