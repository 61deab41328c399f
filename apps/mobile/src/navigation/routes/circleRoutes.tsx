import type { GroupSlug } from '@tidelle/api-client';

import { BlockedPeopleScreen } from '../../screens/circle/BlockedPeopleScreen';
import { CircleSafetyScreen } from '../../screens/circle/CircleSafetyScreen';
import { CrisisHelpScreen } from '../../screens/circle/CrisisHelpScreen';
import { GroupFeedScreen } from '../../screens/circle/GroupFeedScreen';
import { ModerationScreen } from '../../screens/circle/ModerationScreen';
import { ThreadScreen } from '../../screens/circle/ThreadScreen';
import { RootStack } from '../RootStack';

export type CircleParamList = {
  BlockedPeople: undefined;
  CircleSafety: undefined;
  CrisisHelp: undefined;
  GroupFeed: { group: GroupSlug };
  Moderation: undefined;
  Thread: { group: GroupSlug; postId: string; opensComposer: boolean };
};

export const circleRoutes = (
  <>
    <RootStack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
    <RootStack.Screen name="CircleSafety" component={CircleSafetyScreen} />
    <RootStack.Screen name="CrisisHelp" component={CrisisHelpScreen} />
    <RootStack.Screen name="GroupFeed" component={GroupFeedScreen} />
    <RootStack.Screen name="Moderation" component={ModerationScreen} />
    <RootStack.Screen name="Thread" component={ThreadScreen} />
  </>
);
