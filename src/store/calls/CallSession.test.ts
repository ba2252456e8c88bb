import {setAppState} from '../../../test/appState';
import {answerCall, ringCall, setMediaConnected} from '../../../test/calls';
import {
  buildAnsweredCallLog,
  buildCallLog,
  buildCompletedCallLog,
} from '../../../test/factories/calls';
import {advanceTime, disconnectServer, startStore, type TestApp} from '../../../test/startStore';
import {signOut} from '../sessionThunks';
import {callHungUp, selectActiveCall, selectEndedCall} from '../slices/callSlice';

const CANDIDATE = {candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0};

let app: TestApp;
let connection: TestApp['services']['callMedia']['connection'];

function getResult() {
  return selectEndedCall(app.store.getState())?.result;
}

function getActiveCallId() {
  return selectActiveCall(app.store.getState())?.call.id;
}

beforeEach(async () => {
  app = await startStore();
  connection = app.services.callMedia.connection;
});

describe('signalling', () => {
  it('sends the answer’s SDP', async () => {
    await answerCall(app);

    expect(app.socket.emitWithAck).toHaveBeenCalledWith('call_answer', {
      callId: 'call',
      sdp: 'v=0 answer',
    });
  });

  it('sends a local candidate', async () => {
    await answerCall(app);

    app.services.callMedia.listener?.onLocalCandidate(CANDIDATE);

    expect(app.socket.emit).toHaveBeenCalledWith('call_candidate', {
      callId: 'call',
      candidate: CANDIDATE,
    });
  });

  it('passes the intercom’s candidate to the connection', async () => {
    await answerCall(app);

    await app.socket.receiveEvent('call_candidate', {callId: 'call', candidate: CANDIDATE});

    expect(connection.addRemoteCandidate).toHaveBeenCalledWith(CANDIDATE);
  });

  it('keeps the call on its own call_answered event', async () => {
    await answerCall(app);

    await app.socket.receiveEvent('call_answered', buildAnsweredCallLog({answeredBy: 'user'}));

    expect(getActiveCallId()).toBe('call');
  });

  it.each([
    ['call_answered', 'answeredElsewhere'],
    ['call_ended', 'ended'],
    ['server_error', 'connectionLost'],
  ])('ends an answer refused with %s as %s', async (errorCode, expected) => {
    await answerCall(app, {errorCode});

    expect(getResult()).toBe(expected);
  });

  it('ends the call when the acknowledgement times out', async () => {
    app.socket.emitWithAck.mockRejectedValueOnce(new Error('operation has timed out'));

    await answerCall(app);

    expect(getResult()).toBe('connectionLost');
  });

  it('ends the call when the socket disconnects', async () => {
    await answerCall(app);

    await disconnectServer(app);

    expect(getResult()).toBe('connectionLost');
  });
});

describe('media', () => {
  it('applies the answer that the server accepted', async () => {
    await answerCall(app);

    expect(connection.applyAnswer).toHaveBeenCalledWith('v=0 answer');
  });

  it('does not apply the answer if another phone answered first', async () => {
    await answerCall(app, {errorCode: 'call_answered'});

    expect(connection.applyAnswer).not.toHaveBeenCalled();
  });

  it('hangs up with mediaFailed if WebRTC rejects the accepted answer', async () => {
    connection.applyAnswer.mockRejectedValue(new Error('Invalid SDP.'));

    await answerCall(app);

    expect(app.socket.emit).toHaveBeenCalledWith('call_hangup', {
      callId: 'call',
      mediaFailed: true,
    });
  });

  it('sends no answer to an offer that WebRTC rejects', async () => {
    connection.createAnswer.mockRejectedValue(new Error('Invalid SDP.'));

    await answerCall(app);

    expect(app.socket.emitWithAck).not.toHaveBeenCalled();
  });

  it('ends the call as mediaFailed if WebRTC rejects the offer', async () => {
    connection.createAnswer.mockRejectedValue(new Error('Invalid SDP.'));

    await answerCall(app);

    expect(getResult()).toBe('mediaFailed');
  });

  it('hangs up with mediaFailed if media does not connect in 30 s', async () => {
    await answerCall(app);

    await advanceTime(30_000);

    expect(app.socket.emit).toHaveBeenCalledWith('call_hangup', {
      callId: 'call',
      mediaFailed: true,
    });
  });

  it('ends the call if media stays disconnected for 30 s', async () => {
    await answerCall(app);
    setMediaConnected(app, true);
    await advanceTime(20_000);

    setMediaConnected(app, false);
    await advanceTime(30_000);

    expect(getResult()).toBe('mediaFailed');
  });

  it('keeps the call if media reconnects within 30 s', async () => {
    await answerCall(app);
    setMediaConnected(app, true);
    setMediaConnected(app, false);
    await advanceTime(29_000);

    setMediaConnected(app, true);
    await advanceTime(30_000);

    expect(getActiveCallId()).toBe('call');
  });

  it('closes the connection when the intercom hangs up', async () => {
    await answerCall(app);

    await app.socket.receiveEvent('call_ended', buildCompletedCallLog());

    expect(connection.close).toHaveBeenCalledTimes(1);
  });

  it('ends the audio session when the intercom hangs up', async () => {
    await answerCall(app);

    await app.socket.receiveEvent('call_ended', buildCompletedCallLog());

    expect(app.services.callMedia.audioMode).toBe('idle');
  });

  it('closes the connection at sign-out', async () => {
    await answerCall(app);

    await app.store.dispatch(signOut());

    expect(connection.close).toHaveBeenCalledTimes(1);
  });

  it('hangs up the active call when the waiting call is answered', async () => {
    await answerCall(app);

    await answerCall(app, {call: buildCallLog({id: 'second-call'})});

    expect(app.socket.emit).toHaveBeenCalledWith('call_hangup', {
      callId: 'call',
      mediaFailed: false,
    });
    expect(getActiveCallId()).toBe('second-call');
  });

  it('keeps the active call when the waiting call expires', async () => {
    await answerCall(app);
    setMediaConnected(app, true);
    await ringCall(app, buildCallLog({id: 'second-call'}));

    await advanceTime(30_000);

    expect(getActiveCallId()).toBe('call');
  });
});

describe('capture', () => {
  it.each([
    [false, [['microphone']]],
    [true, [['microphone'], ['camera']]],
  ])('with hasDisplay %s captures %j', async (hasDisplay, expected) => {
    await answerCall(app, {call: buildCallLog({hasDisplay})});

    expect(connection.startCapture.mock.calls).toEqual(expected);
  });

  it('captures only the microphone without camera permission', async () => {
    app.services.mediaPermissions.statuses.camera = 'blocked';

    await answerCall(app, {call: buildCallLog({hasDisplay: true})});

    expect(connection.startCapture.mock.calls).toEqual([['microphone']]);
  });

  it('captures the microphone once it is allowed in the system settings', async () => {
    app.services.mediaPermissions.statuses.microphone = 'blocked';
    await answerCall(app);

    app.services.mediaPermissions.statuses.microphone = 'granted';
    await setAppState('active');

    expect(connection.startCapture.mock.calls).toEqual([['microphone']]);
  });

  it('captures and requests nothing more after a hang-up during the permission prompt', async () => {
    const {requestPermission} = app.services.mediaPermissions;
    requestPermission.mockReturnValue(new Promise(resolve => setTimeout(resolve, 5000, 'granted')));
    await answerCall(app, {call: buildCallLog({hasDisplay: true})});

    app.store.dispatch(callHungUp());
    await advanceTime(5000);

    expect(connection.startCapture).not.toHaveBeenCalled();
    expect(requestPermission).not.toHaveBeenCalledWith('camera');
  });
});
