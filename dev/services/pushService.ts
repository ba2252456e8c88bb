import type {PermissionStatus} from '../../src/services/MediaPermissions';
import {PushMessageEmitter} from '../../src/services/PushMessageEmitter';
import type {
  LocalNotification,
  NotificationPress,
  PushService,
} from '../../src/services/PushService';
import {buildForcedDoorMessage, buildRingingCallMessage} from './scriptedMessages';

declare global {
  interface Window {
    /** Controls the stand-in from the browser's console or from Playwright. */
    devPush: {
      emitRingingCall(): void;
      emitForcedDoor(): void;
      listNotifications(): LocalNotification[];
      pressNotification(press: NotificationPress): void;
    };
  }
}

const STATUSES: Record<NotificationPermission, PermissionStatus> = {
  granted: 'granted',
  default: 'denied',
  denied: 'blocked',
};

/** Delivers the socket's messages and scripted ones, and displays browser notifications. */
export function createPushService(): PushService {
  const messages = new PushMessageEmitter();
  const displayedById = new Map<string, {content: LocalNotification; banner: Notification}>();
  let pressCallback: ((press: NotificationPress) => void) | undefined;

  async function showNotification(content: LocalNotification): Promise<void> {
    const silent = content.kind === 'alert' && !content.isAudible;
    const banner = new Notification(content.title, {body: content.body, tag: content.id, silent});
    banner.onclick = () => {
      window.focus();
      if (content.kind === 'alert') {
        pressCallback?.({action: 'open', subject: content.subject});
      }
    };
    displayedById.set(content.id, {content, banner});
  }

  async function cancelNotification(id: string): Promise<void> {
    displayedById.get(id)?.banner.close();
    displayedById.delete(id);
  }

  window.devPush = {
    emitRingingCall: () => messages.emitMessage(buildRingingCallMessage()),
    emitForcedDoor: () => messages.emitMessage(buildForcedDoorMessage()),
    listNotifications: () => [...displayedById.values()].map(({content}) => content),
    pressNotification: press => pressCallback?.(press),
  };

  return {
    deliversInBackground: true,
    async register(socket) {
      messages.forwardSocketEvents(socket);
      return crypto.randomUUID();
    },
    async unregister() {
      await Promise.all([...displayedById.keys()].map(cancelNotification));
    },
    renewBackgroundDelivery() {},
    onMessage: messages.onMessage,
    permissionStatus: async () => STATUSES[Notification.permission],
    requestPermission: async () => STATUSES[await Notification.requestPermission()],
    showNotification,
    cancelNotification,
    onNotificationPress(callback) {
      pressCallback = callback;
    },
  };
}
