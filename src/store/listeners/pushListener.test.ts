import {setAppState} from '../../../test/appState';
import {answerCall} from '../../../test/calls';
import {buildAlert} from '../../../test/factories/alerts';
import {buildCallLog} from '../../../test/factories/calls';
import {createFakeServices} from '../../../test/fakes';
import {reconnectServer, startStore} from '../../../test/startStore';
import {endSession, signIn, signOut} from '../sessionThunks';
import {callHungUp} from '../slices/callSlice';

it('saves the push token once', async () => {
  const app = await startStore();

  await reconnectServer(app);

  expect(app.server.listBodies('PATCH /auth/profile')).toEqual([{pushToken: 'push-token'}]);
});

it('requests the notification permission at sign-in', async () => {
  const {services} = await startStore();

  expect(services.pushService.requestPermission).toHaveBeenCalledTimes(1);
});

it('requests the microphone at sign-in on a phone that rings while locked', async () => {
  const {services} = await startStore();

  expect(services.mediaPermissions.requestPermission).toHaveBeenCalledWith('microphone');
});

it('rings a call that only the push service delivers', async () => {
  const {services} = await startStore();

  services.pushService.emitMessage({type: 'call', call: buildCallLog()});

  expect(services.callMedia.isRinging).toBe(true);
});

it('cancels notifications at sign-out', async () => {
  const {services, socket, store} = await startStore();
  await socket.receiveEvent('alert', buildAlert({isAudible: true}));

  await store.dispatch(signOut());

  expect(services.pushService.listNotifications()).toEqual([]);
});

it('warns when the session is revoked in the background', async () => {
  const {services, store} = await startStore();
  await setAppState('background');

  await store.dispatch(endSession({isExpired: true}));

  expect(services.pushService.listNotifications()).toMatchObject([
    {title: 'This phone will not ring', body: 'Your session has ended. Sign in again.'},
  ]);
});

it('cancels the warning about a revoked session at the next sign-in', async () => {
  const {services, store} = await startStore();
  await setAppState('background');
  await store.dispatch(endSession({isExpired: true}));
  await setAppState('active');

  await store.dispatch(signIn({email: 'camila@example.com', password: 'password'}));

  expect(services.pushService.listNotifications()).toEqual([]);
});

it('adds the microphone to background delivery for the duration of a call', async () => {
  const app = await startStore();

  await answerCall(app);
  app.store.dispatch(callHungUp());

  expect(app.services.pushService.renewBackgroundDelivery.mock.calls).toEqual([
    [{usesMicrophone: true}],
    [{usesMicrophone: false}],
  ]);
});

describe('without background delivery', () => {
  function startIosStore() {
    const services = createFakeServices();
    services.pushService.deliversInBackground = false;
    return startStore({services});
  }

  it('warns when the user leaves the app', async () => {
    const {services} = await startIosStore();

    await setAppState('background');

    expect(services.pushService.listNotifications()).toMatchObject([
      {title: 'This phone will not ring'},
    ]);
  });

  it('cancels the warning on return', async () => {
    const {services} = await startIosStore();
    await setAppState('background');

    await setAppState('active');

    expect(services.pushService.listNotifications()).toEqual([]);
  });

  it('does not warn during a call', async () => {
    const app = await startIosStore();
    await answerCall(app);

    await setAppState('background');

    expect(app.services.pushService.listNotifications()).toEqual([]);
  });

  it('warns when a call ends in the background', async () => {
    const app = await startIosStore();
    await answerCall(app);
    await setAppState('background');

    app.store.dispatch(callHungUp());

    expect(app.services.pushService.listNotifications()).toMatchObject([{kind: 'warning'}]);
  });
});
