import type { Track } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import {
  useDownloadStatus,
  useRemoveDownloads,
  useStartDownload,
} from '../../hooks/audio/useDownloads';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Icon, Touchable } from '../common';

const ICON_SIZE = 26;
const RING = { cx: 12, cy: 12, r: 9.5, fill: 'none', strokeWidth: 2.5 };
const RING_LENGTH = 2 * Math.PI * RING.r;

function ProgressRing({ progress }: { progress: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={ICON_SIZE} height={ICON_SIZE} viewBox="0 0 24 24">
      <Circle {...RING} stroke={colors.border} />
      <Circle
        {...RING}
        stroke={colors.primary}
        strokeLinecap="round"
        strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
        transform="rotate(-90 12 12)"
      />
      <Path d="M8.5 8.5h7v7h-7z" fill={colors.primary} />
    </Svg>
  );
}

/** Starts, cancels or removes the download of `track`. */
export function DownloadButton({ track }: { track: Track }) {
  const { t } = useTranslation();
  const { downloads } = useRuntime();
  const isOnline = useIsOnline();
  const startDownload = useStartDownload();
  const removeDownloads = useRemoveDownloads();
  const { isDownloaded, progress } = useDownloadStatus(track.id);
  const { title } = track;

  if (progress !== undefined) {
    return (
      <Touchable
        aria-label={t('wellbeing.downloads.cancel', { title })}
        onPress={() => downloads.cancelDownload(track.id)}
        style={styles.button}
      >
        <ProgressRing progress={progress} />
      </Touchable>
    );
  }
  if (isDownloaded) {
    return (
      <Touchable
        aria-label={t('wellbeing.downloads.remove', { title })}
        onPress={() => removeDownloads([track])}
        style={styles.button}
      >
        <Icon name="checkmark-circle" size={ICON_SIZE} color="fertile" />
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={t('wellbeing.downloads.start', { title })}
      disabled={!isOnline}
      onPress={() => startDownload(track)}
      style={styles.button}
    >
      <Icon name="arrow-down-circle-outline" size={ICON_SIZE} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
});
