// SKELETON
import { BlockedPeopleScreen } from '../../screens/circle/BlockedPeopleScreen';
import { ModerationScreen } from '../../screens/circle/ModerationScreen';
import { CrisisHelpScreen } from '../../screens/circle/CrisisHelpScreen';
import { RootStack } from '../RootStack';

export type CircleParamList = {
  BlockedPeople: undefined;
  Moderation: undefined;
  CrisisHelp: undefined;
};

export const circleRoutes = (
  <>
    <RootStack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
    <RootStack.Screen name="Moderation" component={ModerationScreen} />
    <RootStack.Screen name="CrisisHelp" component={CrisisHelpScreen} />
  </>
);
