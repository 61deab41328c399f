import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import type { PlayerState } from '../../store/playerStore';

export function usePlayerState<Selection>(selector: (state: PlayerState) => Selection): Selection {
  return useStore(useRuntime().player.store, selector);
}
