import { memo, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { ANIMATION_DURATION_MS, RADIUS, type Tone } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Text } from '../common';
import { buildArcPath, getRingPoint } from './ringGeometry';

const STROKE_WIDTH = 16;
const MARKER_SIZE = 34;
const MAX_TICK_COUNT = 60;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export interface RingSegment {
  firstDay: number;
  lastDay: number;
  color: string;
}

interface PhaseRingProps {
  size: number;
  dayCount: number;
  cycleDay: number;
  segments: RingSegment[];
  ovulationDay?: number;
  tone: Tone;
  label: string;
  children: ReactNode;
}

/** Covers the segments and retracts clockwise. */
const SweepCover = memo(function SweepCover({ radius, color }: { radius: number; color: string }) {
  const circumference = 2 * Math.PI * radius;
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (2 - progress.get()),
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  return (
    <G transform="rotate(-90)">
      <AnimatedCircle
        r={radius}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH + 2}
        strokeDasharray={[circumference, circumference]}
        animatedProps={animatedProps}
      />
    </G>
  );
});

export function PhaseRing({
  size,
  dayCount,
  cycleDay,
  segments,
  ovulationDay,
  tone,
  label,
  children,
}: PhaseRingProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH;
  const getDayPoint = (day: number) => getRingPoint(radius, Math.min(1, (day - 0.5) / dayCount));
  const marker = getDayPoint(cycleDay);
  const tickCount = Math.min(dayCount, MAX_TICK_COUNT);
  const tickFractions = Array.from(
    { length: tickCount },
    (_value, index) => (index + 0.5) / tickCount,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox={`${-center} ${-center} ${size} ${size}`}>
        <Circle r={center} fill={colors.surface} />
        {segments.map(({ firstDay, lastDay, color }) => (
          <Path
            key={firstDay}
            d={buildArcPath(radius, (firstDay - 1) / dayCount, lastDay / dayCount, STROKE_WIDTH)}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        ))}
        {ovulationDay !== undefined && (
          <Circle {...getDayPoint(ovulationDay)} r={4} fill={colors.onBrand} />
        )}
        <SweepCover radius={radius} color={colors.surface} />
        {tickFractions.map((fraction) => (
          <Circle
            key={fraction}
            {...getRingPoint(radius - 19, fraction)}
            r={1.4}
            fill={fraction <= cycleDay / dayCount ? colors.textMuted : colors.border}
          />
        ))}
      </Svg>
      <View style={styles.content}>{children}</View>
      <View
        style={[
          styles.marker,
          { borderColor: colors[tone], left: center + marker.cx, top: center + marker.cy },
        ]}
      >
        <Text variant="caption" weight={800} maxFontSizeMultiplier={1}>
          {cycleDay}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: { alignSelf: 'center' },
  content: { position: 'absolute', inset: 38, alignItems: 'center', justifyContent: 'center' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    backgroundColor: colors.surface,
  },
}));
