import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { HABIT_COLORS } from '../../constants/theme';

const PARTICLE_COUNT = 42;
const FALL_DURATION_MS = 2_400;
const BRIGHT_COLORS = HABIT_COLORS.slice(0, -1);

/** Positions are fractions of the window. */
function createParticles() {
  return Array.from({ length: PARTICLE_COUNT }, (_value, index) => ({
    color: BRIGHT_COLORS[index % BRIGHT_COLORS.length],
    startX: Math.random(),
    startY: -0.02 - Math.random() * 0.3,
    distanceX: (Math.random() - 0.5) * 0.4,
    distanceY: 0.8 + Math.random() * 0.7,
    rotationDegrees: (Math.random() - 0.5) * 1440,
  }));
}

interface ParticleProps {
  particle: ReturnType<typeof createParticles>[number];
  progress: SharedValue<number>;
}

function Particle({ particle, progress }: ParticleProps) {
  const { width, height } = useWindowDimensions();
  const { color, startX, startY, distanceX, distanceY, rotationDegrees } = particle;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.7, 1], [1, 1, 0]),
    transform: [
      { translateX: (startX + distanceX * progress.get()) * width },
      { translateY: (startY + distanceY * progress.get()) * height },
      { rotate: `${rotationDegrees * progress.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor: color }, motionStyle]} />;
}

/** Falls once after mounting, and receives no touches. */
export function Confetti() {
  const [particles] = useState(createParticles);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View aria-hidden testID="confetti" style={styles.overlay}>
      {particles.map((particle, index) => (
        <Particle key={index} particle={particle} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 7, height: 13, borderRadius: 2 },
});
