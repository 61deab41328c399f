import type { NotificationTrigger } from '@tidelle/core';

/** A date trigger nearer than this is delivered immediately, because platforms drop past dates. */
export const MIN_SCHEDULE_DELAY_MS = 5_000;

/** `denied` means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationRequest {
  id: string;
  title: string;
  body: string;
  trigger: NotificationTrigger;
  /** Present for a habit reminder. */
  habitId?: string;
}

export interface NotificationTap {
  deliveredAt: Date;
  habitId?: string;
}

/** Local notifications. */
export interface Notifier {
  /** Replaces a pending request that has the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** `request` shows the system prompt. */
  permission(action: 'check' | 'request'): Promise<NotificationPermission>;
  listPendingIds(): Promise<string[]>;
  dismissDelivered(): Promise<void>;
  /** Also reports, once, a tap that occurred before the subscription, such as at a cold start. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): () => void;
}
