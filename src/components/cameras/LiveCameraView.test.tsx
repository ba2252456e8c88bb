import {fireEvent, render, screen} from '@testing-library/react-native';

import {buildCamera} from '../../../test/factories/cameras';
import {advanceTime, flushUpdates, startStore} from '../../../test/startStore';
import type {Camera} from '../../api/generated';
import {imageApi} from '../../api/imageApi';
import {AppProviders} from '../../providers/AppProviders';
import {LiveCameraView} from './LiveCameraView';

async function renderCamera(camera = buildCamera({id: 'lobby'})) {
  const app = await startStore({rows: {cameras: [camera]}});
  await app.store.dispatch(imageApi.util.upsertQueryData('getImageDataUri', '/loaded', 'data:,'));
  render(
    <AppProviders services={app.services} store={app.store}>
      <LiveCameraView cameraId={camera.id} isPlaying className="flex-1" />
    </AppProviders>,
  );
  await flushUpdates();
  return app;
}

function getPlayer() {
  return screen.getByTestId('video-player');
}

function reportPositions(...positionsSeconds: number[]) {
  positionsSeconds.forEach(position => fireEvent(getPlayer(), 'progress', position));
}

function playVideo(durationMs: number) {
  reportPositions(3, 3.25);
  jest.setSystemTime(Date.now() + durationMs);
  reportPositions(3.25 + durationMs / 1000);
}

function buildRelayedCamera(token: string, streamUrlExpiresAt: string): Camera {
  return buildCamera({id: 'lobby', streamUrl: `https://relay.test/${token}`, streamUrlExpiresAt});
}

describe('playback', () => {
  it('shows Live once the position has advanced for 10 seconds', async () => {
    await renderCamera();

    playVideo(10_000);

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  it('shows Checking while a new player may be replaying a frozen stream', async () => {
    await renderCamera();

    playVideo(9000);

    expect(screen.getByText('Checking')).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
  });

  it.each([
    ['repeats', [3, 3]],
    ['decreases', [3, 2]],
  ])('shows no playback label when the position %s', async (_description, positions) => {
    await renderCamera();

    reportPositions(...positions);

    expect(screen.queryByText(/Checking|Live/)).toBeNull();
  });

  it('replaces Live with Reconnecting after 2 seconds without progress', async () => {
    await renderCamera();
    playVideo(10_000);

    await advanceTime(2000);

    expect(screen.queryByText('Live')).toBeNull();
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  });

  it('keeps a player that recovers from a stall', async () => {
    await renderCamera();
    const player = getPlayer();
    reportPositions(3, 3.25);
    await advanceTime(2000);
    await advanceTime(4000);

    reportPositions(3.5);
    await advanceTime(1500);

    expect(player).toBeOnTheScreen();
  });

  it('remounts the player after a stall of 5 seconds', async () => {
    await renderCamera();
    const player = getPlayer();
    reportPositions(3, 3.25);
    await advanceTime(2000);

    await advanceTime(5000);

    expect(getPlayer()).not.toBe(player);
  });

  it('remounts the player 3 seconds after an error', async () => {
    await renderCamera();
    const player = getPlayer();

    fireEvent(player, 'error');
    await advanceTime(3000);

    expect(getPlayer()).not.toBe(player);
  });

  it.each([
    ['Checking', 9000],
    ['Live', 10_000],
  ])('shows %s when a remounted player has played for %i ms', async (label, durationMs) => {
    await renderCamera();
    fireEvent(getPlayer(), 'error');
    await advanceTime(3000);

    playVideo(durationMs);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('remounts a player that has not started in 15 seconds', async () => {
    await renderCamera();
    const player = getPlayer();

    await advanceTime(15_000);

    expect(getPlayer()).not.toBe(player);
  });

  it('replaces the player with the placeholder when the camera goes offline', async () => {
    const {socket} = await renderCamera();

    await socket.receiveEvent('camera_updated', buildCamera({id: 'lobby', online: false}));
    await flushUpdates();

    expect(screen.getByText('Camera offline')).toBeOnTheScreen();
    expect(screen.queryByTestId('video-player')).toBeNull();
  });
});

describe('thumbnail', () => {
  const camera = buildCamera({thumbnailUrl: '/loaded', thumbnailAt: '2027-03-01T14:59:40Z'});

  it('shows its age until the first frame', async () => {
    await renderCamera(camera);

    expect(screen.getByText('20 s ago')).toBeOnTheScreen();
  });

  it('keeps the previous age when the next thumbnail fails to load', async () => {
    const {server, socket} = await renderCamera(camera);
    server.setReply('GET /missing', {status: 404});

    await socket.receiveEvent('camera_updated', {
      ...camera,
      thumbnailUrl: '/missing',
      thumbnailAt: '2027-03-01T15:00:00Z',
    });
    await flushUpdates();

    expect(screen.getByText('20 s ago')).toBeOnTheScreen();
  });
});

describe('stream URL', () => {
  const firstResponse = buildRelayedCamera('first', '2027-03-01T15:05:00Z');
  const secondResponse = buildRelayedCamera('second', '2027-03-01T15:09:30Z');

  it('ignores a new token while the current one is valid', async () => {
    const {socket} = await renderCamera(firstResponse);

    await socket.receiveEvent('camera_updated', secondResponse);
    await advanceTime(269_000);

    expect(getPlayer()).toHaveProp('uri', 'https://relay.test/first');
  });

  it('renews the token 30 seconds before it expires', async () => {
    const {server} = await renderCamera(firstResponse);
    server.setReply('GET /cameras/:id', {body: secondResponse});

    await advanceTime(271_000);
    await flushUpdates();

    expect(getPlayer()).toHaveProp('uri', 'https://relay.test/second');
  });

  it('retries a failed renewal', async () => {
    const {server} = await renderCamera(firstResponse);
    server.setReply('GET /cameras/:id', 'timeout');
    await advanceTime(271_000);
    await flushUpdates();

    server.setReply('GET /cameras/:id', {body: secondResponse});
    await advanceTime(5000);

    expect(getPlayer()).toHaveProp('uri', 'https://relay.test/second');
  });

  it('does not play an expired token', async () => {
    await renderCamera(buildRelayedCamera('expired', '2027-03-01T14:00:00Z'));

    expect(screen.queryByTestId('video-player')).toBeNull();
  });

  it('follows the edited address of a direct camera', async () => {
    const {socket} = await renderCamera();

    await socket.receiveEvent(
      'camera_updated',
      buildCamera({id: 'lobby', streamUrl: 'https://cameras.test/edited.m3u8'}),
    );
    await flushUpdates();

    expect(getPlayer()).toHaveProp('uri', 'https://cameras.test/edited.m3u8');
  });
});
