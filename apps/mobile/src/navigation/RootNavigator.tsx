import { useAppStage } from '../hooks/auth/useAppStage';
import { useSession } from '../hooks/auth/useSession';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { RootStack } from './RootStack';
import {
  consentRoutes,
  firstSyncRoutes,
  onboardingRoutes,
  signInRoutes,
} from './routes/authRoutes';
import { circleRoutes } from './routes/circleRoutes';
import { cycleRoutes } from './routes/cycleRoutes';
import { habitRoutes } from './routes/habitRoutes';
import { insightRoutes } from './routes/insightRoutes';
import { notificationRoutes } from './routes/notificationRoutes';
import { premiumRoutes } from './routes/premiumRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { sharingRoutes } from './routes/sharingRoutes';
import { transferRoutes } from './routes/transferRoutes';
import { wellbeingRoutes } from './routes/wellbeingRoutes';
import { TabNavigator } from './TabNavigator';

/** A change of stage removes every open screen and opens the stage's first route. */
export function RootNavigator() {
  const stage = useAppStage();
  const { token } = useSession();
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
      <RootStack.Group navigationKey={stage}>
        {stage === 'firstSync' && firstSyncRoutes}
        {stage === 'consent' && consentRoutes}
        {stage === 'onboarding' && (
          <>
            {onboardingRoutes}
            {transferRoutes}
          </>
        )}
        {stage === 'main' && (
          <>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            {circleRoutes}
            {cycleRoutes}
            {habitRoutes}
            {insightRoutes}
            {notificationRoutes}
            {premiumRoutes}
            {settingsRoutes}
            {sharingRoutes}
            {transferRoutes}
            {wellbeingRoutes}
          </>
        )}
        {token === null && signInRoutes}
        <RootStack.Screen name="Legal" component={LegalScreen} />
      </RootStack.Group>
    </RootStack.Navigator>
  );
}
