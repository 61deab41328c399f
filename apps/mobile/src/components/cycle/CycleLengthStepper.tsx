import { MAX_TYPICAL_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { Card, Stepper } from '../common';

export function CycleLengthStepper(props: { value: number; onChange: (value: number) => void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Stepper
        minimum={MIN_CYCLE_LENGTH}
        maximum={MAX_TYPICAL_CYCLE_LENGTH}
        unit={t('common.dayUnit', { count: props.value })}
        {...props}
      />
    </Card>
  );
}
