import type {NotificationPress} from '../../services/PushService';
import {callAnswered, callDeclined} from '../slices/callSlice';
import {subjectPressed} from '../slices/notificationSlice';
import type {AppThunk} from '../types';

export function handleNotificationPress(press: NotificationPress): AppThunk {
  return dispatch => {
    switch (press.action) {
      case 'answer':
        return dispatch(callAnswered(press.callId));
      case 'decline':
        return dispatch(callDeclined(press.callId));
      case 'open':
        return dispatch(subjectPressed(press.subject));
    }
  };
}
