// SKELETON
import { DownloadsScreen } from '../../screens/wellbeing/DownloadsScreen';
import { RootStack } from '../RootStack';

export type WellbeingParamList = {
  Downloads: undefined;
};

export const wellbeingRoutes = (
  <>
    <RootStack.Screen name="Downloads" component={DownloadsScreen} />
  </>
);
