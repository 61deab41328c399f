import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const PULSE_DURATION_MS = 800;

/** Pulsing blocks with the heights of the cards that are loading. */
export function Skeleton({ heights }: { heights: readonly number[] }) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.border;
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: SPACING.md }, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={{ height, borderRadius: RADIUS.card, backgroundColor }} />
      ))}
    </Animated.View>
  );
}
