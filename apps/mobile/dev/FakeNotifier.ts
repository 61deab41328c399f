import { toInstant } from '@tidelle/core';

import type {
  NotificationPermission,
  NotificationRequest,
  NotificationTap,
  Notifier,
} from '../src/services/notifications/notifier';
import type { Clock } from '../src/services/time/clock';

const STORAGE_KEY = 'fakeNotifier';

interface NotifierState {
  permission: NotificationPermission;
  /** `deliveryTime` is fixed when scheduled, as on a phone, and `null` for a repeating trigger. */
  pending: { request: NotificationRequest; deliveryTime: number | null }[];
  delivered: NotificationRequest[];
}

/** Records calls and delivers dated notifications as `clock` passes them. */
export class FakeNotifier implements Notifier {
  private readonly state: NotifierState;
  private tapListener: ((tap: NotificationTap) => void) | null = null;
  private unhandledTap: NotificationTap | null = null;

  /** With `storage`, the state survives a page reload. */
  constructor(
    private readonly clock: Clock,
    private readonly storage?: Storage,
  ) {
    const storedState = storage?.getItem(STORAGE_KEY);
    this.state = storedState
      ? (JSON.parse(storedState) as NotifierState)
      : { permission: 'undetermined', pending: [], delivered: [] };
  }

  async schedule(request: NotificationRequest): Promise<void> {
    await this.cancel(request.id);
    const { trigger } = request;
    if (trigger.kind === 'immediate') this.state.delivered.push(request);
    else
      this.state.pending.push({
        request,
        deliveryTime:
          trigger.kind === 'date' ? toInstant(trigger.date, trigger.time).getTime() : null,
      });
    this.updateState();
  }

  cancel(id: string): Promise<void> {
    this.state.pending = this.state.pending.filter(({ request }) => request.id !== id);
    this.updateState();
    return Promise.resolve();
  }

  permission(action: 'check' | 'request'): Promise<NotificationPermission> {
    if (action === 'request' && this.state.permission === 'undetermined')
      this.setPermission('granted');
    return Promise.resolve(this.state.permission);
  }

  listPendingIds(): Promise<string[]> {
    return Promise.resolve(this.listPending().map(({ id }) => id));
  }

  dismissDelivered(): Promise<void> {
    this.state.delivered = [];
    this.updateState();
    return Promise.resolve();
  }

  subscribeToTaps(listener: (tap: NotificationTap) => void): () => void {
    this.tapListener = listener;
    if (this.unhandledTap) listener(this.unhandledTap);
    this.unhandledTap = null;
    return () => {
      this.tapListener = null;
    };
  }

  setPermission(permission: NotificationPermission): void {
    this.state.permission = permission;
    this.updateState();
  }

  simulateTap({ habitId, deliveredAt = this.clock.getNow() }: Partial<NotificationTap> = {}): void {
    if (this.tapListener) this.tapListener({ habitId, deliveredAt });
    else this.unhandledTap = { habitId, deliveredAt };
  }

  listPending(): NotificationRequest[] {
    this.updateState();
    return this.state.pending.map(({ request }) => request);
  }

  listDelivered(): NotificationRequest[] {
    this.updateState();
    return this.state.delivered;
  }

  /** Delivers the notifications that are due and stores the state. */
  private updateState(): void {
    const { state } = this;
    const now = this.clock.getNow().getTime();
    const dueEntries = state.pending.filter(
      ({ deliveryTime }) => deliveryTime !== null && deliveryTime <= now,
    );
    state.pending = state.pending.filter((entry) => !dueEntries.includes(entry));
    state.delivered.push(...dueEntries.map(({ request }) => request));
    this.storage?.setItem(STORAGE_KEY, JSON.stringify(state));
  }
}
