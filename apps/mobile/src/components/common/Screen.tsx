import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, type Tone } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';

/** The space below a focused field for its error and a button. */
const KEYBOARD_CLEARANCE = 128;

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Full-width artwork that scrolls with the content and extends under the status bar. */
  hero?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  tint?: Tone;
  /** Pass false when `children` is a list that scrolls itself; it then gets no padding. */
  scrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  header,
  hero,
  footer,
  tint,
  scrollable = true,
  onRefresh,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(TabBarLayoutContext) !== undefined;
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <View style={styles.screen}>
      {tint && (
        <LinearGradient colors={[colors[`${tint}Tint`], colors.background]} style={styles.tint} />
      )}
      <View
        style={[
          styles.fill,
          { paddingTop: hero ? 0 : insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom },
        ]}
      >
        {header && <View style={styles.header}>{header}</View>}
        {scrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            bounces={!hero}
            contentContainerStyle={styles.scrollContent}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={handleRefresh}
                  tintColor={colors.primary}
                />
              )
            }
          >
            {hero}
            <View style={styles.content}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
            {footer}
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  tint: { position: 'absolute', top: 0, left: 0, right: 0, height: 440 },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    backgroundColor: colors.background,
  },
}));
