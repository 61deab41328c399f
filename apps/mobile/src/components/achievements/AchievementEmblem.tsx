import type { AchievementCode } from '@tidelle/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HABIT_COLORS, RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../common';

const [INDIGO, ROSE, TEAL, ORANGE, BLUE] = HABIT_COLORS;
const EMBLEMS: Record<AchievementCode, { icon: IconName; color: string }> = {
  first_log: { icon: 'pencil', color: ROSE },
  streak_7: { icon: 'flame', color: ORANGE },
  cycles_3: { icon: 'sync', color: TEAL },
  streak_30: { icon: 'trophy', color: INDIGO },
  checks_100: { icon: 'checkmark-done', color: BLUE },
};

interface AchievementEmblemProps {
  code: AchievementCode;
  earned: boolean;
  size: number;
}

export function AchievementEmblem({ code, earned, size }: AchievementEmblemProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, color } = EMBLEMS[code];
  return (
    <View
      role="img"
      aria-label={t(earned ? 'achievements.earned' : 'achievements.locked')}
      style={{ width: size, height: size }}
    >
      {earned && <View style={[styles.circle, styles.halo, { backgroundColor: color }]} />}
      <View
        style={[
          styles.circle,
          { inset: size * 0.07, backgroundColor: earned ? color : colors.surfaceMuted },
        ]}
      >
        <Icon name={icon} size={size * 0.4} color={earned ? 'onBrand' : 'textMuted'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  halo: { inset: 0, opacity: 0.22 },
});
