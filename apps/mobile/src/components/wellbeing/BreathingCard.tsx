import { useNavigation } from '@react-navigation/native';
import { BREATHING_PATTERNS, type BreathingPattern } from '@tidelle/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { BRAND_GRADIENT, MIN_TOUCH_SIZE, RADIUS, SPACING, THEMES } from '../../constants/theme';
import { ThemeContext } from '../../hooks/useTheme';
import { Column, Icon, Row, Text, Touchable } from '../common';

const RING_RADII = [36, 64, 95];

function PatternButton({ pattern }: { pattern: BreathingPattern }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = t(`wellbeing.breathing.patterns.${pattern}.name`);
  return (
    <Touchable
      aria-label={t('wellbeing.breathing.title', { name })}
      onPress={() => navigation.navigate('Breathing', { pattern })}
      style={styles.button}
    >
      <Icon name="play" size={13} />
      <Text variant="label" weight={700}>
        {name}
      </Text>
    </Touchable>
  );
}

export function BreathingCard() {
  const { t } = useTranslation();
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      locations={[0, 0.7, 1]}
      start={{ x: 0.25, y: 0 }}
      end={{ x: 0.85, y: 1.3 }}
      style={styles.card}
    >
      <View style={styles.rings}>
        <Svg width={190} height={190}>
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              cx={95}
              cy={95}
              r={radius}
              fill={THEMES.light.colors.onBrand}
              opacity={0.1}
            />
          ))}
        </Svg>
      </View>
      <Column>
        <Text role="heading" variant="subtitle" color="onBrand">
          {t('wellbeing.breathing.cardTitle')}
        </Text>
        <Text variant="label" weight={500} color="onBrand">
          {t('wellbeing.breathing.cardMessage')}
        </Text>
      </Column>
      <ThemeContext value={THEMES.light}>
        <Row wrap>
          {BREATHING_PATTERNS.map((pattern) => (
            <PatternButton key={pattern} pattern={pattern} />
          ))}
        </Row>
      </ThemeContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxl, padding: SPACING.lg, borderRadius: RADIUS.card, overflow: 'hidden' },
  rings: { position: 'absolute', top: -43, right: -43 },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: THEMES.light.colors.surface,
  },
});
