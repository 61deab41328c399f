import { useNavigation } from '@react-navigation/native';
import type { BreathingPlan } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { formatClockDuration } from '../../i18n/audioFormatters';
import { Button, Column, Row, StatCard, StateView } from '../common';

interface BreathingSummaryProps {
  plan: BreathingPlan;
  onRepeat: () => void;
}

export function BreathingSummary({ plan, onRepeat }: BreathingSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <StateView
        icon="leaf"
        tone="fertile"
        title={t('wellbeing.breathing.finishTitle')}
        message={t('wellbeing.breathing.finishMessage')}
      />
      <Row gap="md" wrap>
        <StatCard
          value={formatClockDuration(plan.totalSeconds)}
          label={t('wellbeing.breathing.finishTime')}
        />
        <StatCard value={plan.breathCount} label={t('wellbeing.breathing.finishBreaths')} />
      </Row>
      <Column gap="xs">
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        <Button variant="text" label={t('wellbeing.breathing.again')} onPress={onRepeat} />
      </Column>
    </>
  );
}
