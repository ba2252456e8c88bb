import {act} from '@testing-library/react-native';

import {callAnswered} from '../src/store/slices/callSlice';
import {buildCallLog} from './factories/calls';
import {flushUpdates, type TestApp} from './startStore';

export async function ringCall({socket}: TestApp, call = buildCallLog()) {
  await socket.receiveEvent('call_ringing', call);
  await flushUpdates();
}

/** Rings and answers `call`. The server acknowledges the answer, with `errorCode` if given. */
export async function answerCall(app: TestApp, {call = buildCallLog(), errorCode = ''} = {}) {
  const error = errorCode ? {code: errorCode, detail: errorCode} : null;
  app.socket.emitWithAck.mockResolvedValue({error});
  await ringCall(app, call);
  act(() => {
    app.store.dispatch(callAnswered(call.id));
  });
  await flushUpdates();
}

export function setMediaConnected({services}: TestApp, isConnected: boolean) {
  act(() => services.callMedia.listener?.onConnectionChange(isConnected));
}
