import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type EventDetail,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {PALETTES} from '../../constants/theme';
import {i18n} from '../../i18n';
import type {
  AlertNotification,
  AlertSubject,
  CallNotification,
  LocalNotification,
  NotificationPress,
} from '../PushService';

const CALL_ACTIVITY = 'app.lintel.desk.CallActivity';

// Android keeps the settings with which a channel was first created: to change them, change its id.
const CHANNEL_SETTINGS = {
  calls: {
    importance: AndroidImportance.HIGH,
    sound: 'incallmanager_ringtone',
    vibrationPattern: [300, 900],
  },
  incidents: {importance: AndroidImportance.HIGH, sound: 'default'},
  accessEvents: {importance: AndroidImportance.LOW, vibration: false},
};

type ChannelId = keyof typeof CHANNEL_SETTINGS;

export const AUDIBLE_CHANNEL_IDS: ChannelId[] = ['calls', 'incidents'];

export function buildChannels(): AndroidChannel[] {
  return (Object.keys(CHANNEL_SETTINGS) as ChannelId[]).map(id => ({
    id,
    name: i18n.t(`notifications.channels.${id}`),
    ...CHANNEL_SETTINGS[id],
  }));
}

export function buildPayload(notification: LocalNotification): Notification {
  const {id, title, body} = notification;
  const text = {id, title: escapeMarkup(title), body: escapeMarkup(body)};
  switch (notification.kind) {
    case 'call':
      return {...text, ...buildCallOptions(notification)};
    case 'alert':
      return {...text, ...buildAlertOptions(notification)};
    case 'warning':
      return {...text, android: buildAndroidOptions('incidents')};
  }
}

/** Returns null for a press whose only effect is to open the app. */
export function parsePress({notification, pressAction}: EventDetail): NotificationPress | null {
  const action = pressAction?.id;
  if (notification?.id && (action === 'answer' || action === 'decline')) {
    return {action, callId: notification.id};
  }
  if (action === 'default' && notification?.data?.subjectId) {
    const {subjectType, subjectId} = notification.data as AlertSubject;
    return {action: 'open', subject: {subjectType, subjectId}};
  }
  return null;
}

function buildCallOptions({timeoutMs, isFullScreen}: CallNotification): Notification {
  return {
    android: {
      ...buildAndroidOptions('calls'),
      category: AndroidCategory.CALL,
      ongoing: true,
      autoCancel: false,
      loopSound: true,
      timeoutAfter: timeoutMs,
      fullScreenAction: isFullScreen ? {id: 'ring', launchActivity: CALL_ACTIVITY} : undefined,
      actions: [
        {title: i18n.t('calls.decline'), pressAction: {id: 'decline'}},
        {
          title: i18n.t('calls.answer'),
          pressAction: {id: 'answer', launchActivity: 'default'},
        },
      ],
    },
    ios: {sound: 'default'},
  };
}

function buildAlertOptions({subject, timestampMs, isAudible}: AlertNotification): Notification {
  return {
    data: subject,
    android: {
      ...buildAndroidOptions(isAudible ? 'incidents' : 'accessEvents'),
      timestamp: timestampMs,
      showTimestamp: true,
    },
    ios: isAudible ? {sound: 'default'} : {},
  };
}

function buildAndroidOptions(channelId: ChannelId): Notification['android'] {
  return {
    channelId,
    // Android 7 has no channels and reads these settings from the notification.
    ...CHANNEL_SETTINGS[channelId],
    defaults: [AndroidDefaults.LIGHTS],
    smallIcon: 'ic_notification',
    color: PALETTES.light.primary,
    visibility: AndroidVisibility.PUBLIC,
    pressAction: {id: 'default'},
  };
}

/** Notifee parses `title` and `body` as HTML on Android. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}
