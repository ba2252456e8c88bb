import type {Alert} from '../../api/generated';
import {storage} from '../storage';

const STORAGE_KEY = 'latestAlertMs';

/** Must exceed the page size of `GET /alerts`. */
const MAX_ID_COUNT = 500;

/** The alerts that this phone has received since sign-in. */
export class AlertHistory {
  private recentIds: string[] = [];
  private latestAlertMs = 0;
  /** Alerts up to this time preceded the sign-in, or were received before the app restarted. */
  private readonly cutoffMs: Promise<number>;

  constructor(nowMs: number) {
    this.cutoffMs = storage.getItem(STORAGE_KEY).then(stored => {
      const cutoffMs = Number(stored ?? nowMs);
      this.storeLatestTime(cutoffMs);
      return cutoffMs;
    });
  }

  /** Returns false if `alert` was recorded before. */
  recordAlert(alert: Alert): boolean {
    if (this.recentIds.includes(alert.id)) {
      return false;
    }
    this.recentIds = [alert.id, ...this.recentIds].slice(0, MAX_ID_COUNT);
    this.storeLatestTime(Date.parse(alert.at));
    return true;
  }

  /** Records and returns the members of `alerts` that this phone has missed. */
  async recordMissedAlerts(alerts: Alert[]): Promise<Alert[]> {
    const cutoffMs = await this.cutoffMs;
    return alerts.filter(alert => Date.parse(alert.at) > cutoffMs && this.recordAlert(alert));
  }

  deleteStoredTime(): Promise<void> {
    return storage.removeItem(STORAGE_KEY);
  }

  private storeLatestTime(timeMs: number): void {
    this.latestAlertMs = Math.max(this.latestAlertMs, timeMs);
    storage.setItem(STORAGE_KEY, String(this.latestAlertMs));
  }
}
