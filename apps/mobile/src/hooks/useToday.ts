import type { LocalDate } from '@tidelle/core';
import { useStore } from 'zustand';

import { useRuntime } from '../runtime/RuntimeContext';

export function useToday(): LocalDate {
  return useStore(useRuntime().dateStore, (state) => state.today);
}
