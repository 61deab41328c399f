import type { LocalDate } from '@tidelle/core';

import { EmailCodeScreen } from '../../screens/auth/EmailCodeScreen';
import { FirstSyncScreen } from '../../screens/auth/FirstSyncScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { ConsentScreen } from '../../screens/onboarding/ConsentScreen';
import { LastPeriodScreen } from '../../screens/onboarding/LastPeriodScreen';
import { TypicalLengthScreen } from '../../screens/onboarding/TypicalLengthScreen';
import { RootStack } from '../RootStack';

export type AuthParamList = {
  Welcome: undefined;
  EmailCode: { email: string };
  FirstSync: undefined;
  Consent: undefined;
  LastPeriod: undefined;
  TypicalLength: { startDate: LocalDate | null };
};

export const signInRoutes = (
  <>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="EmailCode" component={EmailCodeScreen} />
  </>
);

export const firstSyncRoutes = <RootStack.Screen name="FirstSync" component={FirstSyncScreen} />;

export const consentRoutes = <RootStack.Screen name="Consent" component={ConsentScreen} />;

export const onboardingRoutes = (
  <>
    <RootStack.Screen name="LastPeriod" component={LastPeriodScreen} />
    <RootStack.Screen name="TypicalLength" component={TypicalLengthScreen} />
  </>
);
