import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BRAND_GRADIENT, SPACING } from '../../constants/theme';
import { Column, Logo, Text } from '../common';

/** The opaque brand screen, with `children` at its bottom edge. */
export function PrivacyCover({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient colors={BRAND_GRADIENT} style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.content,
          { paddingTop: top, paddingBottom: bottom + SPACING.lg },
        ]}
      >
        <Column gap="sm" align="center" justify="center" style={styles.brand}>
          <Logo />
          <Text variant="display" color="onBrand" maxFontSizeMultiplier={1}>
            {t('common.appName')}
          </Text>
        </Column>
        {children}
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  brand: { flexGrow: 1, paddingVertical: SPACING.xl },
});
