import type { AchievementCode } from '@tidelle/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { playHaptic } from '../../services/feedback/haptics';
import { Card, Column, IconButton, Text } from '../common';
import { AchievementEmblem } from './AchievementEmblem';
import { Confetti } from './Confetti';

const VISIBLE_MS = 6_000;
/** Positions the notice below the buttons of a screen's header. */
const TOP_OFFSET = MIN_TOUCH_SIZE + SPACING.xl;

interface AwardNoticeProps {
  code: AchievementCode;
  onDismiss: () => void;
}

/** It is not modal, because the edit that earned the achievement may open a dialog of its own. */
export function AwardNotice({ code, onDismiss }: AwardNoticeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + TOP_OFFSET;
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(0.85);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const name = t(`achievements.${code}.name`);
  const announcement = t('habits.labelledValue', {
    label: t('achievements.celebration'),
    value: name,
  });

  useEffect(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(announcement);
    scale.set(withSpring(1, { duration: ANIMATION_DURATION_MS, dampingRatio: 0.6 }));
    const timer = setTimeout(onDismiss, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [announcement, onDismiss, scale]);

  return (
    <>
      {!isMotionReduced && <Confetti />}
      <Animated.View style={[styles.container, { top }, scaleStyle]}>
        <Card style={styles.card}>
          <AchievementEmblem earned code={code} size={68} />
          <Column flex={1}>
            <Text variant="caption" weight={700} color="primary">
              {t('achievements.celebration')}
            </Text>
            <Text variant="subtitle" maxFontSizeMultiplier={1.4}>
              {name}
            </Text>
            <Text variant="label" weight={500} color="textMuted" maxFontSizeMultiplier={1.4}>
              {t(`achievements.${code}.praise`)}
            </Text>
          </Column>
          <Column style={styles.close}>
            <IconButton
              plain
              icon="close"
              color="textMuted"
              label={t('achievements.dismiss')}
              onPress={onDismiss}
            />
          </Column>
        </Card>
      </Animated.View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.sheet,
    borderColor: colors.primary,
    boxShadow: `0 16px 40px -12px ${colors.scrim}`,
  },
  close: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
