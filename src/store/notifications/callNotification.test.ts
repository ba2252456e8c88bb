import {setAppState} from '../../../test/appState';
import {buildAnsweredCallLog, buildCallLog} from '../../../test/factories/calls';
import {createFakeServices} from '../../../test/fakes';
import {advanceTime, startStore} from '../../../test/startStore';

async function ringCall(appState: 'active' | 'background', services = createFakeServices()) {
  const app = await startStore({services});
  await setAppState(appState);
  app.server.rowsByResource['call-logs'] = [buildCallLog()];
  await app.socket.receiveEvent('call_ringing', buildCallLog());
  return app;
}

it('rings only through the notification in the background', async () => {
  const {services} = await ringCall('background');

  expect(services.pushService.listNotifications()).toMatchObject([
    {kind: 'call', title: 'Main entrance', isFullScreen: true},
  ]);
  expect(services.callMedia.isRinging).toBe(false);
});

it('rings in the foreground although notifications are refused', async () => {
  const services = createFakeServices();
  services.pushService.status = 'blocked';

  await ringCall('active', services);

  expect(services.callMedia.isRinging).toBe(true);
});

it('replaces the notification with the ringtone when the app opens', async () => {
  const {services} = await ringCall('background');

  await setAppState('active');

  expect(services.pushService.listNotifications()).toEqual([]);
  expect(services.callMedia.isRinging).toBe(true);
});

it('keeps the screen off when the phone is locked during the ring', async () => {
  const {services} = await ringCall('active');

  await setAppState('background');

  expect(services.pushService.listNotifications()).toMatchObject([{isFullScreen: false}]);
});

it('cancels the notification when another phone answers', async () => {
  const {services, socket} = await ringCall('background');

  await socket.receiveEvent('call_answered', buildAnsweredCallLog());

  expect(services.pushService.listNotifications()).toEqual([]);
});

it('cancels the notification at expiresAt', async () => {
  const {services} = await ringCall('background');

  await advanceTime(30_000);

  expect(services.pushService.listNotifications()).toEqual([]);
});

it('displays one notification for two simultaneous calls', async () => {
  const {services, socket} = await ringCall('background');

  await socket.receiveEvent('call_ringing', buildCallLog({id: 'second-call'}));

  expect(services.pushService.listNotifications()).toMatchObject([{id: 'call'}]);
});

it('rings the second call after the first is declined', async () => {
  const {services, socket} = await ringCall('background');
  await socket.receiveEvent('call_ringing', buildCallLog({id: 'second-call'}));

  services.pushService.pressNotification({action: 'decline', callId: 'call'});

  expect(services.pushService.listNotifications()).toMatchObject([{id: 'second-call'}]);
});

it('ignores a second delivery of a declined call', async () => {
  const {services} = await ringCall('background');
  services.pushService.pressNotification({action: 'decline', callId: 'call'});

  services.pushService.emitMessage({type: 'call', call: buildCallLog()});

  expect(services.pushService.listNotifications()).toEqual([]);
});
