import {
  hasPremiumAccess,
  isRenewalDue,
  toLocalDate,
  type Subscription,
  type SubscriptionStatus,
} from '@tidelle/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BRAND_GRADIENT, RADIUS, SPACING, type Tone } from '../../constants/theme';
import { formatDate } from '../../i18n/formatters';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Badge, Card, Column, IconTile, Logo, Text } from '../common';

const STATUS_TONES: Record<Exclude<SubscriptionStatus, 'free'>, Tone> = {
  active: 'fertile',
  canceled: 'primary',
  grace_period: 'warning',
  expired: 'warning',
  refunded: 'warning',
};

export function SubscriptionCard({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const { status, planId, premiumUntil } = subscription;
  const isPremium = hasPremiumAccess(status);
  const date = premiumUntil ? formatDate(toLocalDate(new Date(premiumUntil)), 'dayMonthYear') : '';

  const summary = (
    <Column flex={1} gap="xs" align="flex-start">
      {status !== 'free' && (
        <Badge
          label={t(`premium.subscription.statuses.${status}.label`)}
          tone={STATUS_TONES[status]}
        />
      )}
      <Text role="heading" variant="title" color={isPremium ? 'onBrand' : 'text'}>
        {isPremium && planId
          ? t('premium.subscription.planTitle', { plan: t(`premium.plans.${planId}.name`) })
          : t('premium.subscription.freeTitle')}
      </Text>
      <Text variant="label" color={isPremium ? 'onBrand' : 'textMuted'}>
        {isRenewalDue(subscription, clock.getNow())
          ? t('premium.subscription.renewing')
          : t(`premium.subscription.statuses.${status}.detail`, { date })}
      </Text>
    </Column>
  );

  return isPremium ? (
    <LinearGradient
      colors={[BRAND_GRADIENT[0], BRAND_GRADIENT[1]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      {summary}
      <Logo size={56} />
    </LinearGradient>
  ) : (
    <Card style={styles.card}>
      {summary}
      <IconTile icon="leaf" tone="fertile" size={56} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.card,
  },
});
