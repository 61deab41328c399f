import { DEFAULT_CYCLE_LENGTH } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingHeader } from '../../components/auth/OnboardingHeader';
import { Banner, Button, IconTile, Screen, Text } from '../../components/common';
import { CycleLengthStepper } from '../../components/cycle/CycleLengthStepper';
import { useFinishOnboarding } from '../../hooks/auth/useOnboarding';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/RootStack';

export function TypicalLengthScreen({ navigation, route }: ScreenProps<'TypicalLength'>) {
  const { t } = useTranslation();
  const [cycleLength, setCycleLength] = useState(
    useProfile().typicalCycleLength ?? DEFAULT_CYCLE_LENGTH,
  );
  const { mutate, isPending } = useFinishOnboarding();
  const finishOnboarding = (typicalCycleLength: number | null) =>
    mutate({ startDate: route.params.startDate, typicalCycleLength });

  return (
    <Screen
      header={<OnboardingHeader step={3} onBack={() => navigation.goBack()} />}
      footer={
        <>
          <Button
            variant="text"
            label={t('onboarding.typicalLength.skip')}
            disabled={isPending}
            onPress={() => finishOnboarding(null)}
          />
          <Button
            label={t('common.continue')}
            loading={isPending}
            onPress={() => finishOnboarding(cycleLength)}
          />
        </>
      }
    >
      <IconTile icon="sync" size={72} />
      <Text role="heading" variant="title">
        {t('onboarding.typicalLength.title')}
      </Text>
      <Text color="textMuted">{t('onboarding.typicalLength.message')}</Text>
      <CycleLengthStepper value={cycleLength} onChange={setCycleLength} />
      <Banner
        icon="sparkles"
        tone="fertile"
        title={t('onboarding.typicalLength.hintTitle')}
        message={t('onboarding.typicalLength.hint')}
      />
    </Screen>
  );
}
