import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../common';
import { getArtwork } from './artworks';

const MIN_COVER_SIZE = 100;
const RING_RADII = [20, 31, 43];

export function TrackArtwork({ name, size }: { name: string; size: number }) {
  const fill = useTheme().colors.onBrand;
  const { icon, gradient } = getArtwork(name);
  const isCover = size >= MIN_COVER_SIZE;
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        styles.artwork,
        { width: size, height: size, borderRadius: Math.min(size * 0.28, RADIUS.sheet) },
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          {isCover &&
            RING_RADII.map((radius) => (
              <Circle key={radius} cx={50} cy={50} r={radius} fill={fill} opacity={0.08} />
            ))}
          <Path d="M0 78C18 68 34 70 52 77S84 84 100 72V100H0Z" fill={fill} opacity={0.12} />
          <Path d="M0 83C18 93 34 91 52 85S84 80 100 87V100H0Z" fill={fill} opacity={0.16} />
        </Svg>
      </View>
      <Icon name={icon} size={size * (isCover ? 0.22 : 0.46)} color="onBrand" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
