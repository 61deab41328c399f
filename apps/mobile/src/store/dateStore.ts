import { toLocalDate, type LocalDate } from '@tidelle/core';
import { createStore } from 'zustand';

import type { Clock } from '../services/time/clock';

export interface DateState {
  today: LocalDate;
  timeZone: string;
  refreshDate: () => void;
}

export function createDateStore(clock: Clock) {
  const readClock = () => ({ today: toLocalDate(clock.getNow()), timeZone: clock.getTimeZone() });
  return createStore<DateState>((set, get) => ({
    ...readClock(),
    refreshDate() {
      const { today, timeZone } = readClock();
      if (today !== get().today || timeZone !== get().timeZone) set({ today, timeZone });
    },
  }));
}
