import type {SiteSocket} from '../../src/api/socket';
import type {PermissionStatus} from '../../src/services/MediaPermissions';
import {PushMessageEmitter} from '../../src/services/PushMessageEmitter';
import type {
  LocalNotification,
  NotificationPress,
  PushService,
} from '../../src/services/PushService';

export class FakePushService extends PushMessageEmitter implements PushService {
  private readonly notificationsById = new Map<string, LocalNotification>();

  deliversInBackground = true;
  status: PermissionStatus = 'granted';
  pressNotification: (press: NotificationPress) => void = () => {};

  renewBackgroundDelivery = jest.fn();
  permissionStatus = async () => this.status;
  requestPermission = jest.fn(this.permissionStatus);

  async register(socket: SiteSocket) {
    this.forwardSocketEvents(socket);
    return 'push-token';
  }

  async unregister() {
    this.notificationsById.clear();
  }

  async showNotification(notification: LocalNotification) {
    this.notificationsById.set(notification.id, notification);
  }

  async cancelNotification(id: string) {
    this.notificationsById.delete(id);
  }

  onNotificationPress(callback: (press: NotificationPress) => void) {
    this.pressNotification = callback;
  }

  listNotifications() {
    return [...this.notificationsById.values()];
  }
}
