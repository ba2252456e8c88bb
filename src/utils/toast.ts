import {AccessibilityInfo} from 'react-native';
import {Notifier} from 'react-native-notifier';

import {SECOND_MS} from '../constants/timing';
import {getErrorMessage} from './errorMessages';

export type ToastTone = 'success' | 'warning' | 'danger';

export function showToast(tone: ToastTone, message: string): void {
  const duration = (tone === 'success' ? 2 : 6) * SECOND_MS;
  // The component that ToastHost registers reads `tone`.
  Notifier.showNotification<React.ElementType>({title: message, duration, componentProps: {tone}});
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: {code?: string}): void {
  showToast('danger', getErrorMessage(error));
}
