import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Track } from '@tidelle/api-client';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatTotalSize, getAccessErrorMessage } from '../../i18n/audioFormatters';
import { useRuntime } from '../../runtime/RuntimeContext';
import { showToast } from '../../services/feedback/toast';
import { useDialog } from '../useDialog';

/** Checks the downloaded files whenever the calling screen gains focus. */
export function useDownloadRefresh(): void {
  const { downloads } = useRuntime();
  useFocusEffect(useCallback(() => void downloads.refreshDownloads(), [downloads]));
}

export function useDownloadedTracks(): Track[] {
  return useStore(useRuntime().downloads.store, (state) => state.tracks);
}

export function useDownloadStatus(trackId: string) {
  const { store } = useRuntime().downloads;
  const isDownloaded = useStore(store, ({ tracks }) => tracks.some(({ id }) => id === trackId));
  const progress = useStore(store, (state) => state.progressByTrackId[trackId]);
  return { isDownloaded, progress };
}

export function useStartDownload() {
  const { t } = useTranslation();
  const { downloads } = useRuntime();

  return function startDownload(track: Track): void {
    downloads.downloadTrack(track).catch((error: unknown) =>
      showToast({
        kind: 'error',
        message:
          getAccessErrorMessage(error) ?? t('wellbeing.downloads.failed', { title: track.title }),
        action: { label: t('wellbeing.downloads.retry'), onPress: () => startDownload(track) },
      }),
    );
  };
}

/** The returned function asks for confirmation first. */
export function useRemoveDownloads() {
  const { t } = useTranslation();
  const { downloads, player } = useRuntime();
  const { requestConfirmation } = useDialog();

  async function removeDownloads(tracks: Track[]) {
    const onlyTrack = tracks.length === 1 ? tracks[0] : undefined;
    const isConfirmed = await requestConfirmation({
      title: onlyTrack
        ? t('wellbeing.downloads.removeOneTitle', { title: onlyTrack.title })
        : t('wellbeing.downloads.removeAllTitle'),
      message: t('wellbeing.downloads.removeMessage', { size: formatTotalSize(tracks) }),
      confirmLabel: t('wellbeing.downloads.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const { id } of tracks) {
      // The player reopens the file for each repetition of the loop.
      if (player.store.getState().track?.id === id) player.stopPlayback();
      await downloads.removeDownload(id);
    }
  }

  return useMutation({ mutationFn: removeDownloads }).mutate;
}
