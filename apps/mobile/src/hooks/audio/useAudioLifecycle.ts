import { useEffect } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useIsPremium } from '../premium/useIsPremium';

/** Removes audio that the device may no longer keep or play. */
export function useAudioLifecycle(): void {
  const { audioFiles, downloads, player, session } = useRuntime();
  const isPremium = useIsPremium();

  // A process that ended during a download leaves its partial file.
  useEffect(() => void audioFiles.clearDirectory('partial'), [audioFiles]);

  useEffect(
    () =>
      session.addEraseHandler(() => {
        player.stopPlayback();
        return downloads.eraseFiles();
      }),
    [downloads, player, session],
  );

  useEffect(() => {
    if (!isPremium && player.store.getState().track?.premium) player.stopPlayback();
  }, [isPremium, player]);
}
