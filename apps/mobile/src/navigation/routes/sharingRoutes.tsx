import { GoogleCalendarScreen } from '../../screens/googleCalendar/GoogleCalendarScreen';
import { ShareCycleScreen } from '../../screens/sharing/ShareCycleScreen';
import { RootStack } from '../RootStack';

export type SharingParamList = {
  GoogleCalendar: undefined;
  ShareCycle: undefined;
};

export const sharingRoutes = (
  <>
    <RootStack.Screen name="GoogleCalendar" component={GoogleCalendarScreen} />
    <RootStack.Screen name="ShareCycle" component={ShareCycleScreen} />
  </>
);
