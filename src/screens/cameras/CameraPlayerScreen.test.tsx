import {screen} from '@testing-library/react-native';

import {buildAccessPoint} from '../../../test/factories/access';
import {buildCamera} from '../../../test/factories/cameras';
import {openScreen, pressButton, renderApp} from '../../../test/renderApp';
import type {StoreOptions} from '../../../test/startStore';
import {navigationRef} from '../../navigator/navigationRef';

async function renderPlayer(rows: StoreOptions['rows'] = {}) {
  const app = await renderApp({rows: {cameras: [buildCamera({id: 'lobby'})], ...rows}});
  await openScreen('CameraPlayer', {cameraId: 'lobby'});
  return app;
}

it('remounts the player on Reconnect', async () => {
  await renderPlayer();
  const player = screen.getByTestId('video-player');

  await pressButton('Reconnect');

  expect(screen.getByTestId('video-player')).not.toBe(player);
});

it('refetches an offline camera on Reconnect', async () => {
  const {server} = await renderPlayer({cameras: [buildCamera({id: 'lobby', online: false})]});
  server.setReply('GET /cameras/:id', {body: buildCamera({id: 'lobby'})});

  await pressButton('Reconnect');

  expect(screen.getByTestId('video-player')).toBeOnTheScreen();
});

it('offers Open only for the doors that the camera watches', async () => {
  await renderPlayer({
    'access-points': [
      buildAccessPoint({name: 'Lobby door', cameraId: 'lobby'}),
      buildAccessPoint({name: 'Pool gate', cameraId: 'pool'}),
    ],
  });

  expect(screen.getByRole('button', {name: /^Open /})).toHaveAccessibleName('Open Lobby door');
});

it('requests landscape from portrait', async () => {
  await renderPlayer();

  await pressButton('Rotate the screen');

  expect(navigationRef.getCurrentOptions()).toMatchObject({orientation: 'landscape'});
});

it('explains that a removed camera is unavailable', async () => {
  await renderPlayer({cameras: []});

  expect(screen.getByText('Camera not available')).toBeOnTheScreen();
});
