import type { BreathingPosition } from '@tidelle/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Column, Text } from '../common';
import { BREATHING_GRADIENT } from './artworks';

const MAX_WINDOW_HEIGHT_FRACTION = 0.42;
const EMPTY_HALO_SCALE = 0.7;
const EMPTY_CORE_SCALE = 0.8;
const MIN_LARGE_TEXT_DIAMETER = 300;

interface BreathingCircleProps {
  position: BreathingPosition;
  isPaused: boolean;
}

export function BreathingCircle({ position, isPaused }: BreathingCircleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const diameter = Math.min(width - 2 * SPACING.xl, height * MAX_WINDOW_HEIGHT_FRACTION);
  const isLarge = diameter >= MIN_LARGE_TEXT_DIAMETER;
  const { step, stepSecondsLeft } = position;
  const isMotionReduced = useReducedMotion();
  // From 0 with empty lungs to 1 with full lungs.
  const expansion = useSharedValue(isMotionReduced ? 1 : 0);
  const getRemainingMs = useEffectEvent(() => stepSecondsLeft * 1000);

  useEffect(() => {
    if (isPaused || isMotionReduced) return;
    const timing = { duration: getRemainingMs(), easing: Easing.inOut(Easing.sin) };
    expansion.set(withTiming(step.endsFull ? 1 : 0, timing));
    return () => cancelAnimation(expansion);
  }, [expansion, isMotionReduced, isPaused, step]);

  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: EMPTY_HALO_SCALE + (1 - EMPTY_HALO_SCALE) * expansion.get() }],
  }));
  const coreStyle = useAnimatedStyle(() => ({
    transform: [{ scale: EMPTY_CORE_SCALE + (1 - EMPTY_CORE_SCALE) * expansion.get() }],
  }));

  return (
    <Column
      accessible
      align="center"
      justify="center"
      style={{ width: diameter, height: diameter }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, haloStyle]}>
        <View style={[styles.circle, styles.outerHalo]} />
        <View style={[styles.circle, styles.innerHalo]} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, coreStyle]}>
        <LinearGradient
          colors={BREATHING_GRADIENT}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.8, y: 1 }}
          style={[styles.circle, styles.core]}
        />
      </Animated.View>
      <Text
        variant={isLarge ? 'title' : 'heading'}
        weight={800}
        color="onBrand"
        maxFontSizeMultiplier={1.1}
      >
        {isPaused
          ? t('wellbeing.breathing.paused')
          : t(`wellbeing.breathing.instructions.${step.action}`)}
      </Text>
      {!isPaused && (
        <Text
          variant={isLarge ? 'display' : 'headline'}
          color="onBrand"
          maxFontSizeMultiplier={1.2}
        >
          {stepSecondsLeft}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: { position: 'absolute', borderRadius: RADIUS.pill, overflow: 'hidden' },
  outerHalo: { inset: 0, opacity: 0.1, backgroundColor: colors.primary },
  innerHalo: { inset: '9%', opacity: 0.2, backgroundColor: colors.primary },
  core: { inset: '17.5%' },
}));
