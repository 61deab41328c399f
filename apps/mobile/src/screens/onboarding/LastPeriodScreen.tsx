import type { LocalDate } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingHeader } from '../../components/auth/OnboardingHeader';
import { DatePicker } from '../../components/calendar/DatePicker';
import { Button, Row, Screen, StateView, Text } from '../../components/common';
import { useMeasuredCycles } from '../../hooks/cycle/useCycleHistory';
import type { ScreenProps } from '../../navigation/RootStack';

export function LastPeriodScreen({ navigation }: ScreenProps<'LastPeriod'>) {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const importedCycleCount = useMeasuredCycles().length;
  const header = <OnboardingHeader step={2} />;
  const openNextStep = (startDate: LocalDate | null) =>
    navigation.navigate('TypicalLength', { startDate });

  if (importedCycleCount > 0) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.continue')} onPress={() => openNextStep(null)} />}
      >
        <StateView
          icon="checkmark-circle"
          tone="fertile"
          title={t('onboarding.imported.title')}
          message={t('onboarding.imported.message', { count: importedCycleCount })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common.continue')}
          disabled={selectedDate === null}
          onPress={() => openNextStep(selectedDate)}
        />
      }
    >
      <Text role="heading" variant="title">
        {t('onboarding.lastPeriod.title')}
      </Text>
      <Text color="textMuted">{t('onboarding.lastPeriod.message')}</Text>
      <DatePicker selectedDate={selectedDate} onSelect={setSelectedDate} />
      <Row wrap>
        <Button
          compact
          grow
          variant="secondary"
          label={t('onboarding.lastPeriod.import')}
          onPress={() => navigation.navigate('Import')}
        />
        <Button
          compact
          grow
          variant="secondary"
          label={t('onboarding.lastPeriod.skip')}
          onPress={() => openNextStep(null)}
        />
      </Row>
    </Screen>
  );
}
