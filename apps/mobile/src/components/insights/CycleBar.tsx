import type { CycleSummary, LocalDate } from '@tidelle/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { formatDate } from '../../i18n/formatters';
import { playHaptic } from '../../services/feedback/haptics';
import { Column, Text, Touchable } from '../common';
import { CycleBarShape, MAX_BAR_HEIGHT } from './CycleBarShape';
import { formatCycleDates, formatCycleLengths } from './cycleDescription';

const MAX_FONT_SCALE = 1.3;

interface CycleBarProps {
  cycle: CycleSummary;
  columnWidth: number;
  scaleDayCount: number;
  yearLabel: string | undefined;
  isSelected: boolean;
  /** Shared by all bars, so a bar that scrolls into view does not animate again. */
  growthProgress: SharedValue<number>;
  onSelect: (startDate: LocalDate) => void;
}

export const CycleBar = memo(function CycleBar({
  cycle,
  columnWidth,
  scaleDayCount,
  yearLabel,
  isSelected,
  growthProgress,
  onSelect,
}: CycleBarProps) {
  const { t } = useTranslation();
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growthProgress.get() }] }));
  const labelParts = [formatCycleDates(cycle), formatCycleLengths(cycle)];
  if (cycle.exclusion) labelParts.push(t('insights.chart.notAveraged'));

  function handlePress() {
    playHaptic('selection');
    onSelect(cycle.startDate);
  }

  return (
    <Touchable
      role="radio"
      aria-label={labelParts.join(', ')}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.column, { width: columnWidth }]}
    >
      <Column gap="xs" align="center" justify="flex-end" style={styles.plot}>
        <Text
          variant="label"
          weight={700}
          color={cycle.isCurrent || cycle.exclusion ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {cycle.dayCount}
        </Text>
        <Animated.View style={[styles.bar, growthStyle]}>
          <CycleBarShape cycle={cycle} scaleDayCount={scaleDayCount} isSelected={isSelected} />
        </Animated.View>
      </Column>
      <Text
        variant="caption"
        weight={isSelected ? 700 : 500}
        color={isSelected ? 'primary' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {cycle.isCurrent ? t('insights.chart.now') : formatDate(cycle.startDate, 'shortMonth')}
      </Text>
      {yearLabel !== undefined && (
        <Text variant="micro" weight={500} color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {yearLabel}
        </Text>
      )}
    </Touchable>
  );
});

const PLOT_HEIGHT = MAX_BAR_HEIGHT + SPACING.xs + TYPOGRAPHY.label.lineHeight * MAX_FONT_SCALE;
const AXIS_HEIGHT = SPACING.xs + TYPOGRAPHY.caption.lineHeight + TYPOGRAPHY.micro.lineHeight;

const styles = StyleSheet.create({
  column: { minHeight: PLOT_HEIGHT + AXIS_HEIGHT, alignItems: 'center' },
  plot: { height: PLOT_HEIGHT, marginBottom: SPACING.xs },
  bar: { transformOrigin: 'bottom' },
});
