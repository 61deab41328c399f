import { useTranslation } from 'react-i18next';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Icon, Text, Touchable } from '../common';

const PILL_HEIGHT = 32;

/** Floats above the feed, so its appearance moves no row. */
export function NewPostsPill({ postCount, onPress }: { postCount: number; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('circle.feed.newPosts', { count: postCount });
  return (
    <Animated.View
      aria-live="polite"
      entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
      style={styles.container}
    >
      <Touchable
        aria-label={label}
        hitSlop={{ bottom: MIN_TOUCH_SIZE - PILL_HEIGHT }}
        onPress={onPress}
        style={styles.pill}
      >
        <Icon name="arrow-up" size={14} color="onPrimary" />
        <Text variant="label" weight={700} color="onPrimary">
          {label}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
