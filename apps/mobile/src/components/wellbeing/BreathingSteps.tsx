import type { BreathingStep } from '@tidelle/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Row, Text } from '../common';

interface BreathingStepsProps {
  steps: readonly BreathingStep[];
  activeIndex: number;
}

export function BreathingSteps({ steps, activeIndex }: BreathingStepsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row accessible justify="center" wrap>
      {steps.map(({ action, seconds }, index) => (
        <View key={index} style={[styles.step, index === activeIndex && styles.activeStep]}>
          <Text variant="label" color={index === activeIndex ? 'primary' : 'text'}>
            {t(`wellbeing.breathing.steps.${action}`, { seconds })}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeStep: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
