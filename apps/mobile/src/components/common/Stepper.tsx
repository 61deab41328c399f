import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '../../services/feedback/haptics';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  value: number;
  minimum: number;
  maximum: number;
  unit: string;
  onChange: (value: number) => void;
}

export function Stepper({ value, minimum, maximum, unit, onChange }: StepperProps) {
  const { t } = useTranslation();

  function changeValue(delta: number) {
    playHaptic('selection');
    onChange(value + delta);
    AccessibilityInfo.announceForAccessibility(`${value + delta} ${unit}`);
  }

  return (
    <Row justify="space-evenly">
      <IconButton
        icon="remove"
        color="primary"
        label={t('common.decrease', { unit })}
        disabled={value <= minimum}
        onPress={() => changeValue(-1)}
      />
      <Column accessible align="center" style={{ minWidth: 96 }}>
        <Text variant="display" maxFontSizeMultiplier={1.4}>
          {value}
        </Text>
        <Text variant="label" color="textMuted">
          {unit}
        </Text>
      </Column>
      <IconButton
        icon="add"
        color="primary"
        label={t('common.increase', { unit })}
        disabled={value >= maximum}
        onPress={() => changeValue(1)}
      />
    </Row>
  );
}
