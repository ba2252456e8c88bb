import notifee, {EventType, type Notification} from '@notifee/react-native';
import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {setAppState} from '../../../test/appState';
import {buildAccessPoint} from '../../../test/factories/access';
import {buildAlert} from '../../../test/factories/alerts';
import {buildCallLog, buildMissedCallLog} from '../../../test/factories/calls';
import {createFakeServices} from '../../../test/fakes';
import {FakeSocket} from '../../../test/fakes/FakeSocket';
import {pressButton, renderApp} from '../../../test/renderApp';
import {flushUpdates} from '../../../test/startStore';
import {navigationRef} from '../../navigator/navigationRef';
import {createPushService} from './pushService';
import LintelAndroid from './specs/NativeLintelAndroid';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('./specs/NativeLintelAndroid', () => ({
  startConnectionService: jest.fn(),
  disableConnectionService: jest.fn(),
}));

afterEach(() => {
  Platform.OS = 'ios';
});

async function renderAppInBackground() {
  const services = {...createFakeServices(), pushService: createPushService() as never};
  const app = await renderApp({
    services,
    rows: {'access-points': [buildAccessPoint({id: 'door'})]},
  });
  await setAppState('background');
  return app;
}

function getDisplayedNotification(): Notification | undefined {
  return jest.mocked(notifee.displayNotification).mock.lastCall?.[0];
}

async function emitBackgroundPress(type: EventType, pressAction?: {id: string}) {
  const handleEvent = jest.mocked(notifee.onBackgroundEvent).mock.lastCall![0];
  await act(() =>
    handleEvent({type, detail: {notification: getDisplayedNotification(), pressAction}}),
  );
  await flushUpdates();
}

function pressNotificationAction(title: string) {
  const action = getDisplayedNotification()?.android?.actions?.find(item => item.title === title);
  return emitBackgroundPress(EventType.ACTION_PRESS, action?.pressAction);
}

function registerPushService() {
  return createPushService().register(new FakeSocket() as never);
}

describe('call notification', () => {
  it('answers from the background and opens the door', async () => {
    const {server, socket} = await renderAppInBackground();
    socket.emitWithAck.mockResolvedValue({error: null});
    server.setReply('POST /call-logs/:id/open-door', {body: {result: 'ok'}});
    await socket.receiveEvent('call_ringing', buildCallLog({id: 'call-1'}));

    await pressNotificationAction('Answer');
    await setAppState('active');
    await pressButton('Open door');

    expect(socket.emitWithAck).toHaveBeenCalledWith('call_answer', {
      callId: 'call-1',
      sdp: 'v=0 answer',
    });
    expect(server.listBodies('POST /call-logs/call-1/open-door')).toHaveLength(1);
    expect(
      screen.getByText('Main entrance opened', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  it('loops the ringtone and launches the lock-screen activity', async () => {
    const {socket} = await renderAppInBackground();

    await socket.receiveEvent('call_ringing', buildCallLog());

    expect(getDisplayedNotification()?.android).toMatchObject({
      channelId: 'calls',
      category: 'call',
      loopSound: true,
      fullScreenAction: {launchActivity: 'app.lintel.desk.CallActivity'},
    });
  });

  it('declines without opening the app', async () => {
    const {socket} = await renderAppInBackground();
    await socket.receiveEvent('call_ringing', buildCallLog({id: 'call-1'}));

    await pressNotificationAction('Decline');

    expect(socket.emit).toHaveBeenCalledWith('call_decline', {callId: 'call-1'});
  });

  it('is cancelled when the call ends', async () => {
    const {socket} = await renderAppInBackground();
    await socket.receiveEvent('call_ringing', buildCallLog({id: 'call-1'}));

    await socket.receiveEvent('call_ended', buildMissedCallLog({id: 'call-1'}));

    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('call-1');
  });

  it('is not cancelled before its display has finished', async () => {
    const {socket} = await renderAppInBackground();
    jest.mocked(notifee.displayNotification).mockReturnValueOnce(new Promise(() => {}));
    await socket.receiveEvent('call_ringing', buildCallLog());

    await socket.receiveEvent('call_ended', buildMissedCallLog());

    expect(notifee.cancelDisplayedNotification).not.toHaveBeenCalledWith('call');
  });
});

describe('alert notification', () => {
  it.each([
    {isAudible: true, channelId: 'incidents', sound: 'default'},
    {isAudible: false, channelId: 'accessEvents', sound: undefined},
  ])(
    'uses channel $channelId if isAudible is $isAudible',
    async ({isAudible, channelId, sound}) => {
      const {socket} = await renderAppInBackground();

      await socket.receiveEvent('alert', buildAlert({isAudible}));

      expect(getDisplayedNotification()?.android?.channelId).toBe(channelId);
      expect(getDisplayedNotification()?.ios?.sound).toBe(sound);
    },
  );

  it('opens its subject when pressed', async () => {
    const {socket} = await renderAppInBackground();
    await socket.receiveEvent('alert', buildAlert({subjectType: 'incident', subjectId: 'leak'}));

    await emitBackgroundPress(EventType.PRESS, getDisplayedNotification()?.android?.pressAction);

    expect(navigationRef.getCurrentRoute()?.params).toEqual({incidentId: 'leak'});
  });

  it('reports the press that launched the app on Android', async () => {
    Platform.OS = 'android';
    const subject = {subjectType: 'incident', subjectId: 'leak'};
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValueOnce({notification: {data: subject}, pressAction: {id: 'default'}});
    const callback = jest.fn();

    createPushService().onNotificationPress(callback);
    await flushUpdates();

    expect(callback).toHaveBeenCalledWith({action: 'open', subject});
  });

  it('escapes markup on Android', async () => {
    Platform.OS = 'android';

    await createPushService().showNotification({
      kind: 'warning',
      id: 'id',
      title: '',
      body: '<b>R&D',
    });

    expect(getDisplayedNotification()?.body).toBe('&lt;b>R&amp;D');
  });
});

it('gives a warning an Android channel, which Notifee requires', async () => {
  await createPushService().showNotification({kind: 'warning', id: 'id', title: '', body: ''});

  expect(getDisplayedNotification()?.android?.channelId).toBe('incidents');
});

describe('registration', () => {
  it('returns the same token after a restart', async () => {
    const firstToken = await registerPushService();

    expect(await registerPushService()).toBe(firstToken);
  });

  it('creates separate channels for calls, incidents and access events', async () => {
    await registerPushService();

    const channels = jest.mocked(notifee.createChannels).mock.lastCall![0];
    expect(channels.map(({id, sound}) => [id, sound])).toEqual([
      ['calls', 'incallmanager_ringtone'],
      ['incidents', 'default'],
      ['accessEvents', undefined],
    ]);
  });

  it('starts the foreground service without the microphone', async () => {
    await registerPushService();

    expect(LintelAndroid?.startConnectionService).toHaveBeenCalledWith(false);
  });

  it('disables the foreground service when it unregisters', async () => {
    await createPushService().unregister();

    expect(LintelAndroid?.disableConnectionService).toHaveBeenCalledTimes(1);
  });
});

it('reports a disabled channel as a blocked permission', async () => {
  jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

  expect(await createPushService().permissionStatus()).toBe('blocked');
});
