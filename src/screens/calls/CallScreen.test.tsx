import {render, screen} from '@testing-library/react-native';

import {answerCall, ringCall, setMediaConnected} from '../../../test/calls';
import {buildAccessPoint} from '../../../test/factories/access';
import {buildAnsweredCallLog, buildCallLog} from '../../../test/factories/calls';
import {buildCamera} from '../../../test/factories/cameras';
import {pressButton, pressControl, renderApp} from '../../../test/renderApp';
import {advanceTime, startStore, type TestApp} from '../../../test/startStore';
import {AppProviders} from '../../providers/AppProviders';
import {CallScreen} from './CallScreen';

let app: TestApp;

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', {name});
}

describe('over the app', () => {
  beforeEach(async () => {
    app = await renderApp({
      rows: {
        'access-points': [
          buildAccessPoint({id: 'door'}),
          buildAccessPoint({id: 'offline-door', name: 'Garage', online: false}),
        ],
        cameras: [buildCamera({id: 'camera'})],
      },
    });
  });

  it('previews the linked camera while ringing', async () => {
    await ringCall(app, buildCallLog({cameraId: 'camera'}));

    expect(screen.getByTestId('video-player')).toBeOnTheScreen();
  });

  it('replaces the preview with the intercom’s video after Answer', async () => {
    app.socket.emitWithAck.mockResolvedValue({error: null});
    await ringCall(app, buildCallLog({cameraId: 'camera'}));

    await pressButton('Answer');

    expect(screen.getByTestId('remote-video')).toBeOnTheScreen();
    expect(screen.queryByTestId('video-player')).toBeNull();
  });

  it('sends call_decline on Decline', async () => {
    await ringCall(app);

    await pressButton('Decline');

    expect(app.socket.emit).toHaveBeenCalledWith('call_decline', {callId: 'call'});
  });

  it('opens the door while ringing without a confirmation', async () => {
    app.server.setReply('POST /call-logs/call/open-door', {body: {result: 'ok'}});
    await ringCall(app);

    await pressButton('Open door');

    expect(app.server.listBodies('POST /call-logs/call/open-door')).toHaveLength(1);
  });

  it('has no Open door for an intercom without a linked door', async () => {
    await ringCall(app, buildCallLog({accessPointId: null}));

    expect(queryButton('Open door')).toBeNull();
  });

  it('disables the button of an offline door', async () => {
    await ringCall(app, buildCallLog({accessPointId: 'offline-door'}));

    expect(queryButton(/Garage/)).toBeDisabled();
  });

  it('names the user who answered on another phone', async () => {
    await ringCall(app);

    await app.socket.receiveEvent('call_answered', buildAnsweredCallLog());

    expect(screen.getByText('Answered by Diego Soto')).toBeOnTheScreen();
  });

  it('names the user whose answer arrived before this phone’s', async () => {
    await answerCall(app, {errorCode: 'call_answered'});

    await app.socket.receiveEvent('call_answered', buildAnsweredCallLog());

    expect(screen.getByText('Answered by Diego Soto')).toBeOnTheScreen();
  });

  it('counts the duration from the media connection', async () => {
    await answerCall(app);
    await advanceTime(5000);
    setMediaConnected(app, true);

    await advanceTime(67_999);

    expect(screen.getByText('1:07')).toBeOnTheScreen();
  });

  it('does not label the video live while media reconnects', async () => {
    await answerCall(app);
    setMediaConnected(app, true);

    setMediaConnected(app, false);

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
  });

  it('mutes the microphone', async () => {
    await answerCall(app);

    await pressControl('switch', 'Mute');

    expect(app.services.callMedia.connection.setMuted).toHaveBeenCalledWith(true);
  });

  it('switches from the speaker to the earpiece', async () => {
    await answerCall(app);

    await pressControl('switch', 'Speaker');

    expect(app.services.callMedia.setSpeakerOn).toHaveBeenCalledWith(false);
  });

  it('links a blocked permission to the system settings', async () => {
    app.services.mediaPermissions.statuses.microphone = 'blocked';
    await ringCall(app);

    await pressButton(/No microphone access/);

    expect(app.services.mediaPermissions.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('shows no banner before the first permission prompt', async () => {
    app.services.mediaPermissions.statuses.microphone = 'denied';

    await ringCall(app);

    expect(queryButton(/Open settings/)).toBeNull();
  });

  it('shows the banner after a refused camera prompt', async () => {
    app.services.mediaPermissions.statuses.camera = 'denied';

    await answerCall(app, {call: buildCallLog({hasDisplay: true})});

    expect(queryButton(/No camera access/)).toBeOnTheScreen();
  });

  it('declines a waiting call without ending the active call', async () => {
    await answerCall(app);
    await ringCall(app, buildCallLog({id: 'second-call', intercomName: 'Garage'}));

    await pressButton('Decline Garage');

    expect(app.socket.emit.mock.calls).toEqual([['call_decline', {callId: 'second-call'}]]);
  });

  it('names the user who answered the waiting call', async () => {
    await answerCall(app);
    const waitingCall = {id: 'second-call', intercomName: 'Garage'};
    await ringCall(app, buildCallLog(waitingCall));

    await app.socket.receiveEvent('call_answered', buildAnsweredCallLog(waitingCall));

    expect(
      screen.getByText('Diego Soto answered Garage', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  it('confirms an answered test ring', async () => {
    await app.socket.receiveEvent('test_ring', {id: 'test', expiresAt: '2027-03-01T15:00:30.000Z'});

    await pressButton('Answer');

    expect(screen.getByText('This phone rings')).toBeOnTheScreen();
  });
});

describe('over the lock screen', () => {
  beforeEach(async () => {
    app = await startStore();
    render(
      <AppProviders services={app.services} store={app.store}>
        <CallScreen isOverLockScreen />
      </AppProviders>,
    );
  });

  it('hides Open door while ringing', async () => {
    await ringCall(app);

    expect(queryButton('Answer')).toBeOnTheScreen();
    expect(queryButton('Open door')).toBeNull();
  });

  it('shows Open door after Answer', async () => {
    await answerCall(app);

    expect(queryButton('Open door')).toBeOnTheScreen();
  });

  it('cannot be minimized', async () => {
    await answerCall(app);

    expect(queryButton('Use the app during the call')).toBeNull();
  });
});
