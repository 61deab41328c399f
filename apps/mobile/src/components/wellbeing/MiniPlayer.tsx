import { useNavigation } from '@react-navigation/native';
import type { Track } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, THEMES } from '../../constants/theme';
import { usePlaybackCaption, usePlaybackControl } from '../../hooks/audio/usePlaybackControl';
import { usePlayerState } from '../../hooks/audio/usePlayerState';
import { ThemeContext } from '../../hooks/useTheme';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Column, IconButton, Text, Touchable } from '../common';
import { TrackArtwork } from './TrackArtwork';

function PlayerBar({ track }: { track: Track }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { player } = useRuntime();
  const control = usePlaybackControl(track);
  const caption = usePlaybackCaption();
  const isLoading = usePlayerState((state) => state.status === 'loading');
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('wellbeing.player.open', { title: track.title })}
        onPress={() => navigation.navigate('Player')}
        style={styles.summary}
      >
        <TrackArtwork name={track.artwork} size={38} />
        <Column flex={1}>
          <Text variant="label" weight={700} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {track.title}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.caption}
          >
            {caption}
          </Text>
        </Column>
      </Touchable>
      {isLoading ? (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          color={THEMES.dark.colors.text}
          style={styles.spinner}
        />
      ) : (
        <IconButton plain {...control} />
      )}
      <IconButton
        plain
        icon="close"
        color="textMuted"
        label={t('wellbeing.player.stop')}
        onPress={() => player.stopPlayback()}
      />
    </View>
  );
}

/** The current track, shown above the tab bar. */
export function MiniPlayer() {
  const track = usePlayerState((state) => state.track);
  return <ThemeContext value={THEMES.dark}>{track && <PlayerBar track={track} />}</ThemeContext>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: THEMES.dark.colors.surfaceMuted,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  caption: { fontVariant: ['tabular-nums'] },
  spinner: { width: MIN_TOUCH_SIZE },
});
