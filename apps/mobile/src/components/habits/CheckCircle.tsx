import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADIUS } from '../../constants/theme';
import { Icon } from '../common';

const BORDER_WIDTH = 2;
const UNCHECKED_SCALE = 0.5;

interface CheckCircleProps {
  checked: boolean;
  color: string;
  size: number;
}

/** A ring whose fill springs in when it becomes checked. */
export function CheckCircle({ checked, color, size }: CheckCircleProps) {
  const scale = useSharedValue(checked ? 1 : UNCHECKED_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      checked
        ? withSpring(1, { duration: ANIMATION_DURATION_MS, dampingRatio: 0.45 })
        : UNCHECKED_SCALE,
    );
  }, [checked, scale]);

  return (
    <View style={[styles.ring, { width: size, height: size, borderColor: color }]}>
      {checked && (
        <Animated.View style={[styles.fill, { backgroundColor: color }, scaleStyle]}>
          <Icon name="checkmark" size={size * 0.62} color="onBrand" />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: RADIUS.pill, borderWidth: BORDER_WIDTH },
  fill: {
    position: 'absolute',
    inset: -BORDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
