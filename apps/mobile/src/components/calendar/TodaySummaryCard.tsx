import { useNavigation } from '@react-navigation/native';
import { getVisiblePhase } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { MOOD_EMOJI } from '../../constants/moods';
import { useCycleStatus } from '../../hooks/cycle/useCycleHistory';
import { useDayEntries } from '../../hooks/cycle/useDayEntries';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { formatSymptom } from '../../i18n/formatters';
import { Badge, Card, Column, Icon, Row, Text } from '../common';

export function TodaySummaryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const status = useCycleStatus();
  const { hideFertileDays } = useProfile();
  const { data: entries } = useDayEntries({ startDate: today, endDate: today });
  const entry = entries?.[0];

  function describeStatus() {
    switch (status.kind) {
      case 'predicted':
        return t(`cycle.phases.${getVisiblePhase(status.phase, hideFertileDays)}`);
      case 'late':
        return t('late.title', { count: status.daysLate });
      case 'paused':
        return t('pause.activeTitle');
      case 'empty':
        return t('cycle.history.emptyTitle');
    }
  }

  return (
    <Card onPress={() => navigation.navigate('DayLog', { date: today })}>
      <Row>
        <Column flex={1}>
          <Text weight={700}>
            {'cycleDay' in status
              ? t('calendar.todayWithCycleDay', { day: status.cycleDay })
              : t('calendar.today')}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeStatus()}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      {entries?.length === 0 && (
        <Text variant="label" weight={500} color="textMuted">
          {t('calendar.nothingLogged')}
        </Text>
      )}
      {entry && (
        <Row wrap>
          {entry.flow && (
            <Badge
              tone="menstruation"
              label={t('dayLog.flowSummary', { flow: t(`dayLog.flows.${entry.flow}`) })}
            />
          )}
          {entry.mood && (
            <Badge
              tone="warning"
              label={`${MOOD_EMOJI[entry.mood]} ${t(`dayLog.moods.${entry.mood}`)}`}
            />
          )}
          {entry.symptoms.map((symptom) => (
            <Badge key={symptom} label={formatSymptom(symptom)} />
          ))}
          {entry.note !== null && (
            <Badge tone="follicular" icon="document-text" label={t('dayLog.note')} />
          )}
        </Row>
      )}
    </Card>
  );
}
