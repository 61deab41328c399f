import { planNotifications, toInstant, toLocalDate } from '@tidelle/core';
import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { t } from 'i18next';

import type { Queries } from '../../database/LocalDatabase';
import { readLocalValue, writeLocalValue } from '../../database/localValues';
import { listCycles } from '../../database/repositories/cycleRepository';
import { listHabits, readCheckIdsOnDate } from '../../database/repositories/habitRepository';
import { readProfile } from '../../database/repositories/profileRepository';
import type { Runtime } from '../../runtime/runtime';
import { showToast } from '../feedback/toast';
import { LATE_NOTICE_LOG, recordDeliveredNotice, type LateNoticeLog } from './lateNoticeLog';
import { buildNotificationRequest } from './notificationRequest';
import type { NotificationRequest } from './notifier';

/** Lets the screen render an edit before the reconciler acquires the database mutex. */
const RUN_DELAY_MS = 200;

async function readPlannerData(queries: Queries, now: Date) {
  return {
    profile: await readProfile(queries),
    cycles: await listCycles(queries),
    habits: await listHabits(queries),
    todayCheckIds: await readCheckIdsOnDate(queries, toLocalDate(now)),
    storedLog: await readLocalValue(queries, LATE_NOTICE_LOG),
  };
}

/** Makes the platform's pending notifications equal to the planned ones. */
export class NotificationReconciler {
  private readonly mutex = new Mutex();
  /** After a force stop, Android lists requests as pending although their alarms are cancelled. */
  private isFirstRun = true;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: Pick<Runtime, 'clock' | 'database' | 'notifier'>) {}

  scheduleRun(): void {
    this.cancelScheduledRun();
    this.timer = setTimeout(() => void this.reconcileNotifications(), RUN_DELAY_MS);
  }

  cancelScheduledRun(): void {
    clearTimeout(this.timer);
  }

  reconcileNotifications(): Promise<void> {
    return this.mutex
      .runExclusive(() => this.applyPlan())
      .catch(() => showToast({ kind: 'error', message: t('notifications.scheduleFailed') }));
  }

  removeAllNotifications(): Promise<void> {
    const { notifier } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      for (const id of await notifier.listPendingIds()) await notifier.cancel(id);
      await notifier.dismissDelivered();
    });
  }

  private async applyPlan(): Promise<void> {
    const { clock, database, notifier } = this.dependencies;
    const isGranted = (await notifier.permission('check')) === 'granted';
    const pendingIds = await notifier.listPendingIds();
    const now = clock.getNow();
    const { storedLog, ...data } = await database.read((queries) => readPlannerData(queries, now));
    const { deliveredStartDates, scheduled } = recordDeliveredNotice(storedLog, pendingIds, now);
    const lateNoticeHistory = {
      deliveredStartDates,
      scheduledStartDate: scheduled?.cycleStartDate ?? null,
    };
    const notifications = isGranted ? planNotifications({ ...data, lateNoticeHistory, now }) : [];
    const timeZone = clock.getTimeZone();
    const plan = notifications.map((notification) => ({
      ...notification,
      request: buildNotificationRequest(
        notification,
        data.profile.notificationDetailsEnabled,
        timeZone,
      ),
    }));

    for (const id of pendingIds) {
      if (!plan.some(({ request }) => request.id === id)) await notifier.cancel(id);
    }
    const scheduleRequest = async (request: NotificationRequest) => {
      if (this.isFirstRun || !pendingIds.includes(request.id)) await notifier.schedule(request);
    };

    // The late notice is logged before any other request can fail; otherwise it would fire twice.
    const log: LateNoticeLog = { deliveredStartDates, scheduled: null };
    const lateNotice = plan.find((notification) => notification.kind === 'late');
    if (lateNotice) {
      const { request, trigger, cycleStartDate } = lateNotice;
      await scheduleRequest(request);
      const deliveryDate = trigger.kind === 'date' ? toInstant(trigger.date, trigger.time) : now;
      log.scheduled = { id: request.id, cycleStartDate, deliveryTime: deliveryDate.getTime() };
    }
    if (!isEqual(log, storedLog))
      await database.write((queries) => writeLocalValue(queries, LATE_NOTICE_LOG, log));

    for (const { kind, request } of plan) {
      if (kind !== 'late') await scheduleRequest(request);
    }
    this.isFirstRun = false;
  }
}
