import { useNavigation } from '@react-navigation/native';
import type { Track } from '@tidelle/api-client';
import { getTrackAccess } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../runtime/RuntimeContext';
import { showToast } from '../../services/feedback/toast';
import { useIsPremium } from '../premium/useIsPremium';
import { usePremiumGate } from '../premium/usePremiumGate';
import { useIsOnline } from '../useIsOnline';
import { useDownloadStatus } from './useDownloads';
import { usePlayerState } from './usePlayerState';

/** Returns whether `track` can play now, and the action for a press on it. */
export function useOpenTrack(track: Track) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { player } = useRuntime();
  const requirePremium = usePremiumGate();
  const { isDownloaded } = useDownloadStatus(track.id);
  const isInPlayer = usePlayerState(
    (state) => state.track?.id === track.id && state.status !== 'failed',
  );
  const access = getTrackAccess({
    requiresPremium: track.premium,
    isPremium: useIsPremium(),
    isOnDevice: isDownloaded || isInPlayer,
    isOnline: useIsOnline(),
  });

  function startPlayback() {
    void player.playTrack(track);
    navigation.navigate('Player');
  }

  function openTrack() {
    if (access === 'playable') startPlayback();
    else if (access === 'locked') requirePremium('audio', startPlayback);
    else showToast({ kind: 'info', message: t('wellbeing.track.offlineHint') });
  }

  return { access, isInPlayer, openTrack };
}
