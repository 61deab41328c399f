import type { Track } from '@tidelle/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDownloadStatus } from '../../hooks/audio/useDownloads';
import { useOpenTrack } from '../../hooks/audio/useOpenTrack';
import { useFontScale } from '../../hooks/useTheme';
import { Badge, Column, Icon, IconTile, Row, Text, Touchable } from '../common';
import { DownloadButton } from './DownloadButton';
import { TrackArtwork } from './TrackArtwork';

/** Below this window width at the default text size, the Premium badge has no label. */
const MIN_BADGE_WINDOW_WIDTH = 375;

interface TrackRowProps {
  track: Track;
  /** Replaces the download state in the second line. */
  detail?: string;
  /** Replaces the download button, also for a locked track. */
  trailing?: ReactNode;
}

function PremiumMark() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return width / fontScale < MIN_BADGE_WINDOW_WIDTH ? (
    <IconTile icon="lock-closed" size={28} />
  ) : (
    <Badge icon="lock-closed" label={t('wellbeing.track.premium')} />
  );
}

export function TrackRow({ track, detail, trailing }: TrackRowProps) {
  const { t } = useTranslation();
  const { access, isInPlayer, openTrack } = useOpenTrack(track);
  const { isDownloaded, progress } = useDownloadStatus(track.id);
  const isLocked = access === 'locked';
  const action = trailing ?? (!isLocked && <DownloadButton track={track} />);

  function describeDownload() {
    if (progress !== undefined)
      return t('wellbeing.track.downloading', { percent: Math.round(progress * 100) });
    if (isDownloaded) return t('wellbeing.track.downloaded');
    return access === 'needsConnection' && t('wellbeing.track.needsConnection');
  }

  const details = [
    t(`wellbeing.categories.${track.category}`),
    t('wellbeing.minutes', { count: Math.round(track.durationSec / 60) }),
    detail ?? describeDownload(),
  ].filter(Boolean);
  const labelParts = [
    track.title,
    ...details,
    track.binaural && t('wellbeing.track.headphones'),
    isLocked && t('wellbeing.track.premium'),
  ].filter(Boolean);

  return (
    <Row gap="xs">
      <Touchable aria-label={labelParts.join(', ')} onPress={openTrack} style={styles.content}>
        <View style={access === 'needsConnection' && styles.unavailable}>
          <TrackArtwork name={track.artwork} size={52} />
        </View>
        <Column flex={1}>
          <Text weight={700} color={isInPlayer ? 'primary' : 'text'}>
            {track.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
          {track.binaural && (
            <Row gap="xs">
              <Icon name="headset" size={12} color="textMuted" />
              <Text variant="caption" color="textMuted">
                {t('wellbeing.track.headphones')}
              </Text>
            </Row>
          )}
        </Column>
        {isLocked && <PremiumMark />}
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  unavailable: { opacity: 0.35 },
  action: { marginRight: -SPACING.sm },
});
