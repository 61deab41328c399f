import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';

export function useSession() {
  return useStore(useRuntime().session.store);
}
