import { systemClock, type Clock } from '../src/services/time/clock';

/** The system clock shifted by whole days. */
export class DevClock implements Clock {
  private dayOffset = 0;

  advanceDays(dayCount: number): void {
    this.dayOffset += dayCount;
  }

  getNow(): Date {
    const now = systemClock.getNow();
    now.setDate(now.getDate() + this.dayOffset);
    return now;
  }

  getTimeZone(): string {
    return systemClock.getTimeZone();
  }

  getWeekStart(): number {
    return systemClock.getWeekStart();
  }
}
