import { useTranslation } from 'react-i18next';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { Column, IconButton, ProgressBar, Row, Text } from '../common';

const STEP_COUNT = 3;

export function OnboardingHeader({ step, onBack }: { step: number; onBack?: () => void }) {
  const { t } = useTranslation();
  const label = t('onboarding.progress', { step, total: STEP_COUNT });
  return (
    <Row gap="md" style={{ minHeight: MIN_TOUCH_SIZE }}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <Column flex={1}>
        <ProgressBar label={label} progress={step / STEP_COUNT} />
      </Column>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}
