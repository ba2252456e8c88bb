import {setAppState} from '../../../test/appState';
import {answerCall, ringCall} from '../../../test/calls';
import {
  buildAnsweredCallLog,
  buildCallLog,
  buildMissedCallLog,
} from '../../../test/factories/calls';
import {
  advanceTime,
  disconnectServer,
  reconnectServer,
  startStore,
  type TestApp,
} from '../../../test/startStore';
import {signOut} from '../sessionThunks';
import {callDeclined, callHungUp, selectIsCallVisible} from '../slices/callSlice';
import {clockOffsetMeasured} from '../slices/sessionSlice';

let app: TestApp;

beforeEach(async () => {
  app = await startStore();
});

it('rings for an incoming call', async () => {
  await ringCall(app);

  expect(app.services.callMedia.isRinging).toBe(true);
});

it.each([
  [29_000, true],
  [30_000, false],
])('after %d ms, isRinging is %s', async (durationMs, expected) => {
  await ringCall(app);

  await advanceTime(durationMs);

  expect(app.services.callMedia.isRinging).toBe(expected);
});

it('does not ring for an event that arrives after expiresAt', async () => {
  await ringCall(app, buildCallLog({expiresAt: '2027-03-01T14:59:59.000Z'}));

  expect(selectIsCallVisible(app.store.getState())).toBe(false);
});

it('compares expiresAt with the server’s clock', async () => {
  app.store.dispatch(clockOffsetMeasured({minMs: -3_600_000, maxMs: -3_600_000}));

  await ringCall(app, buildCallLog({expiresAt: '2027-03-01T14:00:30.000Z'}));

  expect(app.services.callMedia.isRinging).toBe(true);
});

it.each([
  ['call_answered', buildAnsweredCallLog()],
  ['call_ended', buildMissedCallLog({endReason: 'cancelled'})],
])('stops ringing on %s', async (eventName, call) => {
  await ringCall(app);

  await app.socket.receiveEvent(eventName, call);

  expect(app.services.callMedia.isRinging).toBe(false);
});

it('does not ring again for a repeated event of a declined call', async () => {
  await ringCall(app);
  app.store.dispatch(callDeclined('call'));

  await ringCall(app);

  expect(app.services.callMedia.isRinging).toBe(false);
});

it('does not ring for a call whose end arrived first', async () => {
  await app.socket.receiveEvent('call_ended', buildMissedCallLog({endReason: 'cancelled'}));

  await ringCall(app);

  expect(app.services.callMedia.isRinging).toBe(false);
});

it('does not ring for a call that the user declined on another phone', async () => {
  await ringCall(app, buildCallLog({declinedBy: ['user']}));

  expect(app.services.callMedia.isRinging).toBe(false);
});

it('rings a call that started while the socket was disconnected', async () => {
  await disconnectServer(app);
  app.server.rowsByResource['call-logs'] = [buildCallLog()];

  await reconnectServer(app);

  expect(app.services.callMedia.isRinging).toBe(true);
});

it('stops ringing a call that ended while the socket was disconnected', async () => {
  await ringCall(app);
  await disconnectServer(app);

  await reconnectServer(app);

  expect(app.services.callMedia.isRinging).toBe(false);
});

it('plays no ringtone in the background', async () => {
  await setAppState('background');

  await ringCall(app);

  expect(app.services.callMedia.isRinging).toBe(false);
});

it('plays no ringtone for a waiting call', async () => {
  await answerCall(app);

  await ringCall(app, buildCallLog({id: 'second-call'}));

  expect(app.services.callMedia.isRinging).toBe(false);
});

it('rings the waiting call after a hang-up', async () => {
  await answerCall(app);
  await ringCall(app, buildCallLog({id: 'second-call'}));

  app.store.dispatch(callHungUp());

  expect(app.services.callMedia.isRinging).toBe(true);
});

it('stops ringing at sign-out', async () => {
  await ringCall(app);

  await app.store.dispatch(signOut());

  expect(app.services.callMedia.isRinging).toBe(false);
});

it('hides the call screen at sign-out', async () => {
  await ringCall(app);

  await app.store.dispatch(signOut());

  expect(selectIsCallVisible(app.store.getState())).toBe(false);
});

it('sends no call_decline for a test ring', async () => {
  await app.socket.receiveEvent('test_ring', {id: 'test', expiresAt: '2027-03-01T15:00:30.000Z'});

  app.store.dispatch(callDeclined('test'));

  expect(app.socket.emit).not.toHaveBeenCalled();
});
