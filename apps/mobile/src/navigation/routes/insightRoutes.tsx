import { InsightsScreen } from '../../screens/insights/InsightsScreen';
import { DoctorReportScreen } from '../../screens/report/DoctorReportScreen';
import { RootStack } from '../RootStack';

export type InsightParamList = {
  Insights: undefined;
  DoctorReport: undefined;
};

export const insightRoutes = (
  <>
    <RootStack.Screen name="Insights" component={InsightsScreen} />
    <RootStack.Screen name="DoctorReport" component={DoctorReportScreen} />
  </>
);
