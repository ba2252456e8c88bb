import notifee, {EventType, type Event, type EventDetail} from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {
  checkNotifications,
  requestNotifications,
  type NotificationsResponse,
} from 'react-native-permissions';
import {v4 as generateUuid} from 'uuid';

import type {PermissionStatus} from '../MediaPermissions';
import {PushMessageEmitter} from '../PushMessageEmitter';
import type {NotificationPress, PushService} from '../PushService';
import {toPermissionStatus} from './mediaPermissions';
import {AUDIBLE_CHANNEL_IDS, buildChannels, buildPayload, parsePress} from './notifeePayloads';
import LintelAndroid from './specs/NativeLintelAndroid';

const pushStorage = createAsyncStorage('push');

export function createPushService(): PushService {
  const messages = new PushMessageEmitter();
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Notifee uses a thread pool, in which a cancellation could overtake the display before it.
  async function enqueueOperation(operation: () => Promise<unknown>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    await lastOperation;
  }

  return {
    deliversInBackground: Platform.OS === 'android',
    async register(socket) {
      messages.forwardSocketEvents(socket);
      LintelAndroid?.startConnectionService(false);
      await enqueueOperation(() => notifee.createChannels(buildChannels()));
      return loadInstallationToken();
    },
    unregister() {
      LintelAndroid?.disableConnectionService();
      return enqueueOperation(() => notifee.cancelDisplayedNotifications());
    },
    renewBackgroundDelivery: ({usesMicrophone}) =>
      LintelAndroid?.startConnectionService(usesMicrophone),
    onMessage: messages.onMessage,
    permissionStatus: () => checkNotifications().then(getEffectiveStatus),
    requestPermission: () => requestNotifications(['alert', 'sound']).then(getEffectiveStatus),
    showNotification: notification =>
      enqueueOperation(() => notifee.displayNotification(buildPayload(notification))),
    cancelNotification: id => enqueueOperation(() => notifee.cancelDisplayedNotification(id)),
    onNotificationPress,
  };
}

async function loadInstallationToken(): Promise<string> {
  const token = (await pushStorage.getItem('token')) ?? generateUuid();
  await pushStorage.setItem('token', token);
  return token;
}

/** A channel that the user disabled silences the phone just as a refused permission does. */
async function getEffectiveStatus({status}: NotificationsResponse): Promise<PermissionStatus> {
  const blockedFlags = await Promise.all(
    AUDIBLE_CHANNEL_IDS.map(id => notifee.isChannelBlocked(id)),
  );
  return blockedFlags.includes(true) ? 'blocked' : toPermissionStatus(status);
}

function onNotificationPress(callback: (press: NotificationPress) => void): void {
  function handlePress(detail: EventDetail | null): void {
    const press = detail && parsePress(detail);
    if (press) {
      callback(press);
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      handlePress(detail);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS delivers the press that launched the app as an event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(handlePress);
  }
}
