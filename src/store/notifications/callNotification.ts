import {i18n} from '../../i18n';
import {isAppInBackground, onAppStateChange} from '../../utils/appState';
import {getRemainingRingMs} from '../calls/ringingThunks';
import type {IncomingCall} from '../calls/types';
import {selectActiveCall, selectRingingCalls} from '../slices/callSlice';
import type {RootState, SiteContext} from '../types';

/** One call rings at a time, and none over a conversation. */
function selectAudibleCall(state: RootState): IncomingCall | undefined {
  return selectActiveCall(state) ? undefined : selectRingingCalls(state)[0];
}

/** Rings through a notification in the background. In the foreground the call listener rings. */
export function startCallNotification(context: SiteContext): void {
  const {dispatch, getState, services, signal, startListening} = context;
  let displayedCallId: string | undefined;
  let previousCallId: string | undefined;

  function updateNotification(): void {
    const audibleCall = selectAudibleCall(getState());
    // Otherwise, locking the phone during the ring would turn the screen on again.
    const isFullScreen = audibleCall?.id !== previousCallId;
    previousCallId = audibleCall?.id;

    const call = isAppInBackground() ? audibleCall : undefined;
    if (call?.id === displayedCallId) {
      return;
    }
    if (displayedCallId) {
      services.pushService.cancelNotification(displayedCallId);
    }
    displayedCallId = call?.id;
    if (call) {
      services.pushService.showNotification({
        kind: 'call',
        id: call.id,
        title: call.intercomName,
        body: i18n.t('calls.intercomCall'),
        timeoutMs: Math.max(dispatch(getRemainingRingMs(call)), 1),
        isFullScreen,
      });
    }
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectAudibleCall(state) !== selectAudibleCall(previousState),
    effect: updateNotification,
  });
  onAppStateChange(signal, updateNotification);
}
