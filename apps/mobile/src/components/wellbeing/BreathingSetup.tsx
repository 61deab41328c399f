import {
  BREATHING_PATTERNS,
  createBreathingPlan,
  MAX_BREATHING_MINUTES,
  MIN_BREATHING_MINUTES,
  type BreathingPattern,
} from '@tidelle/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { BreathingSettings } from '../../hooks/audio/useBreathingSettings';
import { Card, Chip, Column, ListGroup, Row, Stepper, SwitchRow, Text } from '../common';
import { BreathingDiagram } from './BreathingDiagram';

interface BreathingSetupProps {
  pattern: BreathingPattern;
  settings: BreathingSettings;
  onPatternChange: (pattern: BreathingPattern) => void;
  onSettingsChange: (changes: Partial<BreathingSettings>) => void;
}

export function BreathingSetup({
  pattern,
  settings,
  onPatternChange,
  onSettingsChange,
}: BreathingSetupProps) {
  const { t } = useTranslation();
  return (
    <>
      <Row
        role="radiogroup"
        aria-label={t('wellbeing.breathing.patternChoice')}
        justify="center"
        wrap
      >
        {BREATHING_PATTERNS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`wellbeing.breathing.patterns.${option}.name`)}
            selected={option === pattern}
            onPress={() => onPatternChange(option)}
          />
        ))}
      </Row>
      <Column gap="lg" justify="center" style={styles.preview}>
        <BreathingDiagram plan={createBreathingPlan(pattern, settings.minutes)} />
        <Text color="textMuted" align="center">
          {t(`wellbeing.breathing.patterns.${pattern}.description`)}
        </Text>
      </Column>
      <Card>
        <Stepper
          value={settings.minutes}
          minimum={MIN_BREATHING_MINUTES}
          maximum={MAX_BREATHING_MINUTES}
          unit={t('wellbeing.breathing.minuteUnit', { count: settings.minutes })}
          onChange={(minutes) => onSettingsChange({ minutes })}
        />
      </Card>
      <ListGroup>
        <SwitchRow
          icon="musical-note"
          label={t('wellbeing.breathing.tones')}
          value={settings.hasTones}
          onChange={(hasTones) => onSettingsChange({ hasTones })}
        />
        <SwitchRow
          icon="phone-portrait"
          label={t('wellbeing.breathing.haptics')}
          value={settings.hasHaptics}
          onChange={(hasHaptics) => onSettingsChange({ hasHaptics })}
        />
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        {t('wellbeing.breathing.caution')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ preview: { flexGrow: 1, padding: SPACING.sm } });
