import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { BRAND_GRADIENT, RADIUS, SPACING } from '../../constants/theme';
import { Column, Icon, Text } from '../common';

export function TrophyBanner({ title, message }: { title: string; message: string }) {
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      locations={[0, 0.72, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.banner}
    >
      <Column flex={1}>
        <Text variant="title" color="onBrand" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="label" color="onBrand">
          {message}
        </Text>
      </Column>
      <Icon name="trophy" size={34} color="onBrand" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
});
