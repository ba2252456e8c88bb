import {i18n} from '../../i18n';
import {isAppInBackground} from '../../utils/appState';
import {selectIsSessionExpired} from '../slices/sessionSlice';
import type {SiteContext} from '../types';

const WARNING_ID = 'session-warning';

/** Warns that the phone no longer rings if the server ends the session in the background. */
export function startSessionWarning({getState, services, signal}: SiteContext): void {
  services.pushService.cancelNotification(WARNING_ID);
  signal.addEventListener('abort', () => {
    if (selectIsSessionExpired(getState()) && isAppInBackground()) {
      services.pushService.showNotification({
        kind: 'warning',
        id: WARNING_ID,
        title: i18n.t('notifications.background.title'),
        body: i18n.t('errors.invalid_token'),
      });
    }
  });
}
