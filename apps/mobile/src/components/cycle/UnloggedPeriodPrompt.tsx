import { useNavigation } from '@react-navigation/native';
import { findUnloggedPeriods } from '@tidelle/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { updateCycleFlags } from '../../database/repositories/cycleRepository';
import { useCycleHistory } from '../../hooks/cycle/useCycleHistory';
import { useRecordMutation } from '../../hooks/useRecordMutation';
import { formatDate } from '../../i18n/formatters';
import { Banner, Button } from '../common';

export function UnloggedPeriodPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useCycleHistory();
  const updateFlags = useRecordMutation(updateCycleFlags, {
    undoMessage: t('cycle.unlogged.saved'),
  });
  const unloggedPeriod = useMemo(() => findUnloggedPeriods(history).at(-1), [history]);
  if (!unloggedPeriod) return null;

  const { cycleStartDate: startDate, suggestedStartDate } = unloggedPeriod;
  return (
    <Banner
      icon="help-circle"
      tone="follicular"
      title={t('cycle.unlogged.title')}
      message={t('cycle.unlogged.message', {
        startDate: formatDate(startDate, 'dayMonthYear'),
        suggestedDate: formatDate(suggestedStartDate, 'dayMonth'),
      })}
    >
      <Button
        compact
        grow
        variant="secondary"
        label={t('cycle.unlogged.add')}
        onPress={() => navigation.navigate('PeriodEditor', { suggestedStartDate })}
      />
      <Button
        compact
        grow
        variant="secondary"
        label={t('cycle.unlogged.exclude')}
        onPress={() => updateFlags.mutate({ startDate, excluded: true })}
      />
      <Button
        compact
        grow
        variant="text"
        label={t('cycle.unlogged.keep')}
        onPress={() => updateFlags.mutate({ startDate, lengthConfirmed: true })}
      />
    </Banner>
  );
}
