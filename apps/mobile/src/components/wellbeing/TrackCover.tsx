import type { Track } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, SPACING } from '../../constants/theme';
import { usePlayerState } from '../../hooks/audio/usePlayerState';
import { formatDuration } from '../../i18n/formatters';
import { selectIsActive } from '../../store/playerStore';
import { Badge, Column, Row, Text } from '../common';
import { TrackArtwork } from './TrackArtwork';

/** The height of the player's header, text and controls. */
const RESERVED_HEIGHT = 450;
const MIN_ARTWORK_SIZE = 140;
const INACTIVE_SCALE = 0.9;

/** The current track's artwork, title and description. */
export function TrackCover({ track }: { track: Track }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.max(
    MIN_ARTWORK_SIZE,
    Math.min(width - 2 * SPACING.xxl, height - RESERVED_HEIGHT),
  );
  const sleepTimerMinutes = usePlayerState((state) => state.sleepTimerMinutes);
  const scale = usePlayerState(selectIsActive) ? 1 : INACTIVE_SCALE;
  const artworkStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, { duration: ANIMATION_DURATION_MS }) }],
  }));

  return (
    <Column gap="md" align="center" justify="space-evenly" style={styles.cover}>
      <Animated.View style={artworkStyle}>
        <TrackArtwork name={track.artwork} size={size} />
      </Animated.View>
      <Column gap="sm">
        <Text role="heading" variant="title" align="center">
          {track.title}
        </Text>
        <Text color="textMuted" align="center">
          {track.description}
        </Text>
        <Row justify="center" wrap>
          {track.binaural && <Badge icon="headset" label={t('wellbeing.track.headphones')} />}
          {sleepTimerMinutes !== null && (
            <Badge
              icon="moon"
              label={t('wellbeing.sleepTimer.active', {
                duration: formatDuration(sleepTimerMinutes * 60),
              })}
            />
          )}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ cover: { flexGrow: 1, paddingHorizontal: SPACING.sm } });
