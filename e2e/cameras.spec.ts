import {checkCamera, createCamera, setCameraMode} from './support/cameras';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

function countDecodedFrames(phone: Phone) {
  return phone.page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
}

test('plays a camera in its tile', async ({phone, simulator, site}) => {
  await createCamera(simulator, site, 'Lobby');

  await phone.openTab('Cameras');

  await expect(phone.getButton(/Lobby/)).toContainText('Live');
  await expect.poll(() => countDecodedFrames(phone)).toBeGreaterThan(10);
});

test('shows the placeholder for an offline camera', async ({phone, simulator, site}) => {
  const cameraId = await createCamera(simulator, site, 'Lobby');
  await phone.openTab('Cameras');

  await setCameraMode(simulator, cameraId, 'offline');

  // A periodic check that started before the mode change can overwrite the result of this one.
  await expect(async () => {
    await checkCamera(simulator, cameraId);
    await expect(phone.getButton(/Lobby/)).toContainText('Camera offline');
  }).toPass();
});

test('labels a frozen camera live only after it recovers', async ({phone, simulator, site}) => {
  const cameraId = await createCamera(simulator, site, 'Lobby');
  const tile = phone.getButton(/Lobby/);
  await phone.openTab('Cameras');
  await expect(tile).toContainText('Live');

  await setCameraMode(simulator, cameraId, 'frozen');
  await expect(tile).not.toContainText('Live');

  await setCameraMode(simulator, cameraId, 'live');
  await checkCamera(simulator, cameraId);
  await expect(tile).toContainText('Live');
});

test('opens the watched door from the full-screen player', async ({phone, simulator, site}) => {
  const cameraId = await createCamera(simulator, site, 'Lobby');
  const response = await simulator.post('/controllers/', {
    data: {siteId: site.id, name: 'Main entrance', cameraId},
  });
  const controllerPath = `/controllers/${(await response.json()).id}`;
  await phone.openTab('Cameras');
  await phone.tapButton(/Lobby/);

  await phone.tapButton('Open Main entrance');
  await phone.page.getByRole('dialog').getByRole('button', {name: /^Open/}).click();

  await expect
    .poll(async () => (await simulator.get(controllerPath)).json())
    .toMatchObject({openCount: 1});
});
