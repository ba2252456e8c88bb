import type {Alert, CallLog} from '../api/generated';
import type {SiteSocket} from '../api/socket';
import type {PermissionStatus} from './MediaPermissions';

export type PushMessage = {type: 'call'; call: CallLog} | {type: 'alert'; alert: Alert};

export type AlertSubject = Pick<Alert, 'subjectType' | 'subjectId'>;

/** `title` and `body` are plain text. The lock screen shows them, so they hold no visitor data. */
interface NotificationText {
  id: string;
  title: string;
  body: string;
}

/** `id` is the call's. */
export interface CallNotification extends NotificationText {
  kind: 'call';
  timeoutMs: number;
  isFullScreen: boolean;
}

export interface AlertNotification extends NotificationText {
  kind: 'alert';
  subject: AlertSubject;
  timestampMs: number;
  isAudible: boolean;
}

interface WarningNotification extends NotificationText {
  kind: 'warning';
}

export type LocalNotification = CallNotification | AlertNotification | WarningNotification;

export type NotificationPress =
  {action: 'answer' | 'decline'; callId: string} | {action: 'open'; subject: AlertSubject};

/** Delivers the server's messages, in the background too, and displays local notifications. */
export interface PushService {
  /** False on iOS, which suspends the socket of a background app. */
  deliversInBackground: boolean;
  /** Starts delivery through `socket` and returns the token of this installation. */
  register(socket: SiteSocket): Promise<string>;
  /** Stops background delivery and cancels every notification. */
  unregister(): Promise<void>;
  /** Restarts background delivery if needed. With `usesMicrophone`, recording continues there. */
  renewBackgroundDelivery(options: {usesMicrophone: boolean}): void;
  /** A message can be delivered more than once. Returns a function that unsubscribes. */
  onMessage(callback: (message: PushMessage) => void): () => void;
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces the notification that has the same `id`. */
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Call once, at start-up. `callback` also receives the press that launched the app. */
  onNotificationPress(callback: (press: NotificationPress) => void): void;
}
