import { DEFAULT_CYCLE_LENGTH } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { Button, Sheet, Text } from '../common';
import { CycleLengthStepper } from './CycleLengthStepper';

export function TypicalLengthSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const [cycleLength, setCycleLength] = useState(
    useProfile().typicalCycleLength ?? DEFAULT_CYCLE_LENGTH,
  );
  const saveLength = (typicalCycleLength: number | null) =>
    updateProfile.mutate({ typicalCycleLength }, { onSuccess: onClose });

  return (
    <Sheet title={t('onboarding.typicalLength.title')} onClose={onClose}>
      <Text color="textMuted">{t('onboarding.typicalLength.message')}</Text>
      <CycleLengthStepper value={cycleLength} onChange={setCycleLength} />
      <Button label={t('common.save')} onPress={() => saveLength(cycleLength)} />
      <Button
        variant="text"
        label={t('onboarding.typicalLength.skip')}
        onPress={() => saveLength(null)}
      />
    </Sheet>
  );
}
