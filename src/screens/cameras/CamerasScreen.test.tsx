import {act, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import {buildCallLog} from '../../../test/factories/calls';
import {buildCamera} from '../../../test/factories/cameras';
import {openScreen, renderApp} from '../../../test/renderApp';
import {advanceTime, flushUpdates} from '../../../test/startStore';
import type {Camera} from '../../api/generated';

async function renderGrid(cameras: Camera[]) {
  const app = await renderApp({rows: {cameras}});
  await openScreen('Home', {screen: 'Cameras'});
  await advanceTime(500);
  return app;
}

function buildCameras(...streamUrls: string[]) {
  return streamUrls.map(streamUrl => buildCamera({streamUrl}));
}

function listPlayingUrls() {
  return screen
    .queryAllByTestId('video-player', {includeHiddenElements: true})
    .map(player => player.props.uri);
}

async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(appState)));
  await flushUpdates();
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it('plays at most four tiles', async () => {
  await renderGrid(buildCameras('a', 'b', 'c', 'd', 'e'));

  expect(listPlayingUrls()).toEqual(['a', 'b', 'c', 'd']);
});

it('does not count an offline camera toward the limit', async () => {
  await renderGrid([buildCamera({online: false}), ...buildCameras('a', 'b', 'c', 'd')]);

  expect(listPlayingUrls()).toEqual(['a', 'b', 'c', 'd']);
});

it('stops playback when the tab loses focus', async () => {
  await renderGrid(buildCameras('a'));

  await openScreen('Home', {screen: 'Visits'});

  expect(listPlayingUrls()).toEqual([]);
});

it('stops playback in the background', async () => {
  await renderGrid(buildCameras('a'));

  await setAppState('background');

  expect(listPlayingUrls()).toEqual([]);
});

it('resumes playback in the foreground', async () => {
  await renderGrid(buildCameras('a'));
  await setAppState('background');

  await setAppState('active');

  expect(listPlayingUrls()).toEqual(['a']);
});

it('stops playback while a call rings', async () => {
  const {socket} = await renderGrid(buildCameras('a'));

  await socket.receiveEvent('call_ringing', buildCallLog());
  await flushUpdates();

  expect(listPlayingUrls()).toEqual([]);
});

it('removes the tile of a deactivated camera', async () => {
  const {socket} = await renderGrid([buildCamera({id: 'lobby'})]);

  await socket.receiveEvent('camera_updated', buildCamera({id: 'lobby', active: false}));
  await flushUpdates();

  expect(screen.getByText('No cameras yet')).toBeOnTheScreen();
});
