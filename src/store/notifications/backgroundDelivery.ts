import {i18n} from '../../i18n';
import {isAppInBackground, onAppStateChange} from '../../utils/appState';
import {selectActiveCall, selectIsMicrophoneCaptured} from '../slices/callSlice';
import type {SiteContext} from '../types';

const WARNING_ID = 'background-warning';

/** Android starts a service, and grants it the microphone, only while the app is visible. */
export function startDeliveryRenewal(context: SiteContext): void {
  const {getState, services, signal, startListening} = context;

  function renewDelivery(): void {
    const usesMicrophone = selectIsMicrophoneCaptured(getState());
    services.pushService.renewBackgroundDelivery({usesMicrophone});
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsMicrophoneCaptured(state) !== selectIsMicrophoneCaptured(previousState),
    effect: renewDelivery,
  });
  onAppStateChange(signal, appState => {
    if (appState === 'active') {
      renewDelivery();
    }
  });
}

/** Warns that the phone no longer rings. An answered call keeps the app running until it ends. */
export function startBackgroundWarning(context: SiteContext): void {
  const {getState, services, signal, startListening} = context;

  function updateWarning(): void {
    if (isAppInBackground() && !selectActiveCall(getState())) {
      services.pushService.showNotification({
        kind: 'warning',
        id: WARNING_ID,
        title: i18n.t('notifications.background.title'),
        body: i18n.t('notifications.background.body'),
      });
    } else {
      services.pushService.cancelNotification(WARNING_ID);
    }
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectActiveCall(previousState) !== null && selectActiveCall(state) === null,
    effect: updateWarning,
  });
  onAppStateChange(signal, updateWarning);
}
