import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/auth/useSession';
import { useIsPremium } from '../../hooks/premium/useIsPremium';
import { useSyncSummary } from '../../hooks/settings/useSyncSummary';
import { Badge, Card, Column, Icon, Row, Text } from '../common';
import { ProfileAvatar } from './ProfileAvatar';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  const isPremium = useIsPremium();
  const { state, elapsedTime } = useSyncSummary();
  return (
    <Card onPress={() => navigation.navigate('Account')}>
      <Row gap="md">
        <ProfileAvatar />
        <Column flex={1} gap="xs">
          <Row wrap>
            <Text variant="heading" numberOfLines={2}>
              {account?.displayName ?? t('account.title')}
            </Text>
            {isPremium && <Badge label={t('settings.premium')} />}
          </Row>
          <Text variant="caption" color="textMuted">
            {state === 'synced'
              ? t('settings.sync.syncedAt', { elapsedTime })
              : t(`settings.sync.states.${state}.title`)}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}
