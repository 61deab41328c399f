import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';

import { BRAND_GRADIENT, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const WAVE_HEIGHT = 84;

interface BrandHeaderProps {
  /** Takes the screen's spare height. */
  expanded?: boolean;
  children: ReactNode;
}

/** The brand gradient with the wave motif, for `Screen`'s `hero`. */
export function BrandHeader({ expanded = false, children }: BrandHeaderProps) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      locations={[0, 0.55, 1]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.header, expanded && styles.expanded, { paddingTop: top + SPACING.md }]}
    >
      {useIsFocused() && <StatusBar style="light" />}
      <View style={styles.waves}>
        <Svg width="100%" height={WAVE_HEIGHT} viewBox="0 0 390 84" preserveAspectRatio="none">
          <Path
            d="M0 26C70-8 130 0 200 20S330 40 390 8V84H0Z"
            fill={colors.onBrand}
            opacity={0.18}
          />
          <Path
            d="M0 34C70 66 130 58 200 40S330 20 390 40V84H0Z"
            fill={colors.onBrand}
            opacity={0.28}
          />
          <Path d="M0 74C70 48 130 52 200 66S330 84 390 58V84H0Z" fill={colors.background} />
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'center', paddingHorizontal: SPACING.lg, paddingBottom: WAVE_HEIGHT },
  expanded: { flexGrow: 100 },
  waves: { position: 'absolute', left: 0, right: 0, bottom: -1 },
});
