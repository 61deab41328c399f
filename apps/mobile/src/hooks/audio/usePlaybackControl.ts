import type { Track } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { formatClockDuration } from '../../i18n/audioFormatters';
import { useRuntime } from '../../runtime/RuntimeContext';
import { usePlayerState } from './usePlayerState';

/** Returns the icon, label and action of the main button for the current `track`. */
export function usePlaybackControl(track: Track) {
  const { t } = useTranslation();
  const { player } = useRuntime();
  const status = usePlayerState((state) => state.status);
  const playTrack = () => void player.playTrack(track);
  const pausePlayback = () => player.pausePlayback();

  switch (status) {
    case 'paused':
      return { icon: 'play', label: t('wellbeing.player.play'), onPress: playTrack } as const;
    case 'finished':
      return { icon: 'play', label: t('wellbeing.player.replay'), onPress: playTrack } as const;
    case 'failed':
      return { icon: 'refresh', label: t('common.retry'), onPress: playTrack } as const;
    default:
      return { icon: 'pause', label: t('wellbeing.player.pause'), onPress: pausePlayback } as const;
  }
}

/** Returns the remaining time, or the reason why playback is not advancing. */
export function usePlaybackCaption(): string {
  const { t } = useTranslation();
  return usePlayerState(({ status, loadProgress, elapsedSeconds, endSeconds }) => {
    switch (status) {
      case 'loading':
        return t('wellbeing.player.loading', { percent: Math.round(loadProgress * 100) });
      case 'buffering':
        return t('wellbeing.player.buffering');
      case 'finished':
        return t('wellbeing.player.finished');
      case 'failed':
        return t('wellbeing.player.failedShort');
      default:
        return t('wellbeing.timeLeft', {
          time: formatClockDuration(Math.ceil(endSeconds - elapsedSeconds)),
        });
    }
  });
}
