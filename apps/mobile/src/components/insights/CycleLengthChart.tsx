import { calculateChartScale, type CycleSummary, type LocalDate } from '@tidelle/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { CycleBar } from './CycleBar';

/** The screen's padding and the card's padding and border, on both sides. */
const HORIZONTAL_INSET = 2 * (SPACING.lg + SPACING.lg + 1);

interface CycleLengthChartProps {
  /** Oldest first. */
  cycles: readonly CycleSummary[];
  selectedStartDate: LocalDate | undefined;
  onSelect: (startDate: LocalDate) => void;
}

/** When the bars overflow, half of one stays visible to indicate that the chart scrolls. */
function calculateVisibleBarCount(chartWidth: number, barCount: number): number {
  const capacity = chartWidth / MIN_TOUCH_SIZE;
  return barCount <= capacity ? barCount : Math.round(capacity) - 0.5;
}

function getStartYear(cycle: CycleSummary | undefined): string | undefined {
  return cycle?.startDate.slice(0, 4);
}

export function CycleLengthChart({ cycles, selectedStartDate, onSelect }: CycleLengthChartProps) {
  const { surface } = useTheme().colors;
  const chartWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const visibleBarCount = calculateVisibleBarCount(chartWidth, cycles.length);
  const columnWidth = chartWidth / visibleBarCount;
  const fadeWidth = cycles.length > visibleBarCount ? columnWidth / 2 : 0;
  const scaleDayCount = calculateChartScale(cycles);
  const newestFirstCycles = [...cycles].reverse();
  const growthProgress = useSharedValue(0);

  useEffect(() => {
    growthProgress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [growthProgress]);

  return (
    <View>
      <FlatList
        horizontal
        inverted
        data={newestFirstCycles}
        keyExtractor={(cycle) => cycle.startDate}
        getItemLayout={(_data, index) => ({
          index,
          length: columnWidth,
          offset: index * columnWidth,
        })}
        initialNumToRender={Math.ceil(visibleBarCount)}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        ListFooterComponent={<View style={{ width: fadeWidth }} />}
        renderItem={({ item: cycle, index }) => {
          const year = getStartYear(cycle);
          return (
            <CycleBar
              cycle={cycle}
              columnWidth={columnWidth}
              scaleDayCount={scaleDayCount}
              yearLabel={year === getStartYear(newestFirstCycles[index + 1]) ? undefined : year}
              isSelected={cycle.startDate === selectedStartDate}
              growthProgress={growthProgress}
              onSelect={onSelect}
            />
          );
        }}
      />
      <LinearGradient
        colors={[surface, `${surface}00`]}
        locations={[0.2, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fade, { width: fadeWidth }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
