import type { LocalDate } from '@tidelle/core';

import type { LocalValue } from '../../database/localValues';
import { MIN_SCHEDULE_DELAY_MS } from './notifier';

export interface LateNoticeLog {
  deliveredStartDates: LocalDate[];
  /** `deliveryTime` is in epoch milliseconds, so a zone change does not affect it. */
  scheduled: { id: string; cycleStartDate: LocalDate; deliveryTime: number } | null;
}

export const LATE_NOTICE_LOG: LocalValue<LateNoticeLog> = {
  key: 'lateNoticeLog',
  defaultValue: { deliveredStartDates: [], scheduled: null },
};

/** Platforms report no delivery while the app is closed: a due notice that is not pending has fired. */
export function recordDeliveredNotice(
  log: LateNoticeLog,
  pendingIds: readonly string[],
  now: Date,
): LateNoticeLog {
  const { scheduled, deliveredStartDates } = log;
  if (
    !scheduled ||
    pendingIds.includes(scheduled.id) ||
    now.getTime() < scheduled.deliveryTime - MIN_SCHEDULE_DELAY_MS
  )
    return log;
  return {
    deliveredStartDates: [...deliveredStartDates, scheduled.cycleStartDate],
    scheduled: null,
  };
}
