import type { CyclePattern } from '@tidelle/core';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PHASE_ICONS } from '../../constants/phaseIcons';
import { PHASE_COLORS, RADIUS } from '../../constants/theme';
import { formatSymptom } from '../../i18n/formatters';
import { Column, IconTile, Row, Text } from '../common';

export function PatternRow({ pattern }: { pattern: CyclePattern }) {
  const { t } = useTranslation();
  const { kind, value, phase, cycleMatches, matchCount } = pattern;
  const name = kind === 'mood' ? t(`dayLog.moods.${value}`).toLowerCase() : formatSymptom(value);
  const timing = t(`insights.patterns.timings.${phase}`);
  const color = PHASE_COLORS[phase];
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={PHASE_ICONS[phase]} tone={phase} size={40} />
      <Column flex={1} gap="xs">
        <Text variant="label" weight={500}>
          <Trans
            i18nKey={`insights.patterns.${kind}`}
            values={{ timing, matchCount, cycleCount: cycleMatches.length }}
            components={{
              name: (
                <Text variant="label" weight={800}>
                  {name}
                </Text>
              ),
            }}
          />
        </Text>
        <Row gap="xs">
          {cycleMatches.map((isMatch, index) => (
            <View
              key={index}
              style={[styles.dot, { borderColor: color }, isMatch && { backgroundColor: color }]}
            />
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill, borderWidth: 1.5 },
});
