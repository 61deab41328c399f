import { useNavigation } from '@react-navigation/native';
import { getVisiblePhase, type CycleStatus } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { SessionExpiredBanner } from '../../components/auth/SessionExpiredBanner';
import { Button, Disclaimer, IconButton, Row, Screen, TabHeader } from '../../components/common';
import { IdleRing } from '../../components/cycle/IdleRing';
import { LateOverview } from '../../components/cycle/LateOverview';
import { MissingEndPrompt } from '../../components/cycle/MissingEndPrompt';
import { PausedOverview } from '../../components/cycle/PausedOverview';
import { PeriodButton } from '../../components/cycle/PeriodButton';
import { PredictedOverview } from '../../components/cycle/PredictedOverview';
import { UnloggedPeriodPrompt } from '../../components/cycle/UnloggedPeriodPrompt';
import { TodayEvents } from '../../components/googleCalendar/TodayEvents';
import { TodayHabits } from '../../components/habits/TodayHabits';
import { CycleNotificationPrompt } from '../../components/notifications/CycleNotificationPrompt';
import { RejectedChangesBanner } from '../../components/settings/RejectedChangesBanner';
import type { Tone } from '../../constants/theme';
import { useSession } from '../../hooks/auth/useSession';
import { useCycleStatus } from '../../hooks/cycle/useCycleHistory';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatters';
import { useRuntime } from '../../runtime/RuntimeContext';

function getHeaderTint(status: CycleStatus, hideFertileDays: boolean): Tone {
  if (status.kind === 'predicted') return getVisiblePhase(status.phase, hideFertileDays);
  return status.kind === 'late' ? 'warning' : 'primary';
}

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useRuntime();
  const today = useToday();
  const status = useCycleStatus();
  const { hideFertileDays } = useProfile();
  const name = useSession().account?.displayName;
  const isLogPrimary = status.kind === 'predicted' || status.kind === 'paused';

  const logButton = (
    <Button
      grow
      variant={isLogPrimary ? 'primary' : 'secondary'}
      icon="add"
      label={t('today.log')}
      onPress={() => navigation.navigate('DayLog', { date: today })}
    />
  );
  const header = (
    <TabHeader
      overline={formatDate(today, 'weekdayDayMonth')}
      title={name ? t('today.namedGreeting', { name }) : t('today.greeting')}
    >
      <IconButton
        icon="stats-chart-outline"
        label={t('today.insights')}
        onPress={() => navigation.navigate('Insights')}
      />
      <IconButton
        icon="settings-outline"
        label={t('today.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );

  return (
    <Screen
      header={header}
      tint={getHeaderTint(status, hideFertileDays)}
      onRefresh={() => sync.runSync()}
    >
      {status.kind === 'empty' && (
        <IdleRing
          icon="water"
          tone="menstruation"
          title={t('today.emptyTitle')}
          message={t('today.emptyMessage')}
        />
      )}
      {status.kind === 'predicted' && <PredictedOverview status={status} />}
      {status.kind === 'late' && <LateOverview cycleDay={status.cycleDay} />}
      {status.kind === 'paused' && <PausedOverview />}
      {status.kind !== 'late' && (
        <Row gap="md" wrap>
          {logButton}
          <PeriodButton grow variant={isLogPrimary ? 'secondary' : 'primary'} />
        </Row>
      )}
      <Disclaimer />
      {status.kind === 'late' && <Row>{logButton}</Row>}
      <SessionExpiredBanner />
      <RejectedChangesBanner />
      {status.kind === 'predicted' && <MissingEndPrompt />}
      {status.kind !== 'paused' && <UnloggedPeriodPrompt />}
      <TodayHabits />
      <TodayEvents />
      {'cycleDay' in status && <CycleNotificationPrompt />}
    </Screen>
  );
}
