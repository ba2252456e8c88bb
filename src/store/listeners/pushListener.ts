import {api} from '../../api/generated';
import {isAppInBackground} from '../../utils/appState';
import {receiveCall} from '../calls/ringingThunks';
import {startAlertNotifications} from '../notifications/alertNotifications';
import {startBackgroundWarning, startDeliveryRenewal} from '../notifications/backgroundDelivery';
import {startCallNotification} from '../notifications/callNotification';
import {startSessionWarning} from '../notifications/sessionWarning';
import type {SiteContext} from '../types';

export function startPushListener(context: SiteContext): void {
  const {dispatch, signal} = context;
  const {pushService} = context.services;

  registerPushToken(context);
  startCallNotification(context);
  startAlertNotifications(context);
  if (pushService.deliversInBackground) {
    startDeliveryRenewal(context);
  } else {
    startBackgroundWarning(context);
  }
  // After a reboot there is no activity that could show the system's prompt.
  if (!isAppInBackground()) {
    requestCallPermissions(context);
  }

  const unsubscribe = pushService.onMessage(message => {
    if (message.type === 'call') {
      dispatch(receiveCall(message.call));
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    pushService.unregister();
  });
  // Its abort listener must run after unregister(), which cancels every notification.
  startSessionWarning(context);
}

async function requestCallPermissions({services}: SiteContext): Promise<void> {
  await services.pushService.requestPermission();
  // A call that is answered over the lock screen must not depend on a prompt.
  if (services.pushService.deliversInBackground) {
    await services.mediaPermissions.requestPermission('microphone');
  }
}

/** Saves the token once the server is reachable. The server clears it at sign-out. */
function registerPushToken({dispatch, services, socket}: SiteContext): void {
  const registration = services.pushService.register(socket);

  async function savePushToken(): Promise<void> {
    const patchedProfileUpdateRequest = {pushToken: await registration};
    const {error} = await dispatch(
      api.endpoints.updateProfile.initiate({patchedProfileUpdateRequest}, {track: false}),
    );
    if (!error) {
      socket.off('connect', savePushToken);
    }
  }

  socket.on('connect', savePushToken);
}
