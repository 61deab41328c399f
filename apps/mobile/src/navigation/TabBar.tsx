import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../components/common';
import { MiniPlayer } from '../components/wellbeing/MiniPlayer';
import { RADIUS, SPACING } from '../constants/theme';
import { createStyles } from '../hooks/useTheme';
import type { TabParamList } from './RootStack';

const TAB_ICONS = {
  Today: 'sunny',
  Calendar: 'calendar-clear',
  Habits: 'checkmark-circle',
  Wellbeing: 'leaf',
  Circle: 'people',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <MiniPlayer />
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon
                  name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                  size={22}
                  color={color}
                />
              </View>
              <Text
                variant="caption"
                weight={600}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center' },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
