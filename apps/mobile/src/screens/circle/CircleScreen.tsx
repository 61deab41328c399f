import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CircleWelcome } from '../../components/circle/CircleWelcome';
import { CrisisHelpRow } from '../../components/circle/CrisisHelpRow';
import { GroupGrid } from '../../components/circle/GroupGrid';
import { SuspensionBanner } from '../../components/circle/SuspensionBanner';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  QueryFallback,
  Screen,
  TabHeader,
} from '../../components/common';
import { useSession } from '../../hooks/auth/useSession';
import { useAcceptRules, useMembership } from '../../hooks/circle/useMembership';

export function CircleScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMembership();
  const acceptance = useAcceptRules();
  const isModerator = useSession().account?.isModerator;
  const membership = query.isError ? undefined : query.data;

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Circle')} overline={t('circle.overline')}>
          <IconButton
            icon="shield-checkmark-outline"
            label={t('circle.rules.title')}
            onPress={() => navigation.navigate('CircleSafety')}
          />
        </TabHeader>
      }
      footer={
        membership?.rulesAccepted === false && (
          <Button
            label={t('circle.rules.accept')}
            loading={acceptance.isPending}
            onPress={acceptance.mutate}
          />
        )
      }
    >
      {!membership && (
        <QueryFallback
          query={query}
          skeletonHeights={[168, 168, 168]}
          offlineTitle={t('circle.offlineTitle')}
        />
      )}
      {membership?.suspendedUntil && (
        <SuspensionBanner suspendedUntil={membership.suspendedUntil} />
      )}
      {membership && (membership.rulesAccepted ? <GroupGrid /> : <CircleWelcome />)}
      <ListGroup>
        <CrisisHelpRow />
        {isModerator && (
          <ListRow
            icon="flag"
            tone="warning"
            label={t('circle.moderation.title')}
            description={t('circle.moderation.subtitle')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
