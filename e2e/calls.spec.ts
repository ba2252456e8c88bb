import {listRows} from './support/api';
import {createCamera} from './support/cameras';
import {test as base} from './support/doors';
import {expect} from './support/fixtures';
import {createIntercom, type Intercom} from './support/Intercom';
import type {Phone} from './support/Phone';
import {
  getDecodedFrameCount,
  recordPeerConnections,
  releaseAnswer,
  suspendAnswer,
} from './support/webRtc';

const test = base.extend<{intercom: Intercom}>({
  async phone({phone}, provide) {
    await recordPeerConnections(phone);
    await provide(phone);
  },
  async intercom({simulator, site}, provide) {
    const intercom = await createIntercom(simulator, site, {hasDisplay: true});
    await provide(intercom);
  },
});

test.use({permissions: ['camera', 'microphone']});

async function answerAndWaitForVideo(phone: Phone) {
  await phone.tapButton('Answer');
  await expect.poll(() => getDecodedFrameCount(phone)).toBeGreaterThan(0);
}

test('rings every phone with the intercom’s name', async ({phone, secondPhone, intercom}) => {
  await intercom.ring();

  await expect(phone.page.getByRole('heading', {name: 'Main entrance'})).toBeVisible();
  await expect(secondPhone.page.getByRole('heading', {name: 'Main entrance'})).toBeVisible();
});

test('previews the linked camera while ringing', async ({phone, simulator, site}) => {
  const cameraId = await createCamera(simulator, site, 'Entrance');
  const intercom = await createIntercom(simulator, site, {cameraId});

  await intercom.ring();

  await expect(phone.page.getByRole('dialog').getByText(/^(Checking|Live)$/)).toBeVisible();
});

test('decodes the intercom’s video after Answer', async ({phone, intercom}) => {
  await intercom.ring();

  await phone.tapButton('Answer');

  await expect.poll(() => getDecodedFrameCount(phone)).toBeGreaterThan(5);
  await expect(phone.page.getByTestId('call-video')).not.toHaveJSProperty('videoWidth', 0);
});

test('sends audio and video to an intercom with a display', async ({phone, intercom}) => {
  await intercom.ring();

  await phone.tapButton('Answer');

  await expect.poll(() => intercom.getState()).not.toMatchObject({receivedAudioFrameCount: 0});
  await expect.poll(() => intercom.getState()).not.toMatchObject({receivedVideoFrameCount: 0});
});

test('logs an answered call that opened the door', async ({phone, api, door, simulator, site}) => {
  const intercom = await createIntercom(simulator, site, {accessPointId: door.id});
  await intercom.ring();
  await answerAndWaitForVideo(phone);

  await phone.tapButton('Open door');
  await expect.poll(() => listRows(api, '/access-events')).toMatchObject([{result: 'ok'}]);
  await phone.tapButton('Hang up');

  await expect
    .poll(() => listRows(api, '/call-logs'))
    .toMatchObject([{outcome: 'answered', doorOpened: true, endReason: 'phone_hangup'}]);
});

test('logs a declined call', async ({phone, api, intercom}) => {
  await intercom.ring();

  await phone.tapButton('Decline');

  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => listRows(api, '/call-logs')).toMatchObject([{outcome: 'declined'}]);
});

test('turns an unanswered call into a missed-call alert', async ({phone, intercom}) => {
  await intercom.ring();
  await expect(phone.getButton('Answer')).toBeVisible();

  await expect(phone.page.getByRole('dialog')).toBeHidden({timeout: 60_000});
  await phone.openTab('Alerts');
  await phone.tapButton(/Missed call/);

  await expect(phone.getText('Nobody answered')).toBeVisible();
});

test('stops ringing when the caller cancels', async ({phone, api, intercom}) => {
  await intercom.ring();
  await expect(phone.getButton('Answer')).toBeVisible();

  await intercom.cancel();

  // Shorter than the ring timeout, which would also hide the button.
  await expect(phone.getButton('Answer')).toBeHidden({timeout: 20_000});
  expect(await listRows(api, '/call-logs')).toMatchObject([
    {outcome: 'missed', endReason: 'cancelled'},
  ]);
});

test('connects one of two phones that answer together', async ({phone, secondPhone, intercom}) => {
  const phones = [phone, secondPhone];
  await recordPeerConnections(secondPhone);
  await Promise.all(phones.map(suspendAnswer));
  await intercom.ring();
  await phone.tapButton('Answer');
  await secondPhone.tapButton('Answer');

  await Promise.all(phones.map(releaseAnswer));

  const getCallState = async (answeringPhone: Phone) => ({
    isInCall: await answeringPhone.getButton('Hang up').isVisible(),
    hasVideo: (await getDecodedFrameCount(answeringPhone)) > 0,
  });
  await expect
    .poll(() => Promise.all(phones.map(getCallState)))
    .toEqual(
      expect.arrayContaining([
        {isInCall: true, hasVideo: true},
        {isInCall: false, hasVideo: false},
      ]),
    );
});

test('answers listen-only with a banner after refused permissions', async ({phone, intercom}) => {
  await phone.page.context().clearPermissions();
  await phone.page.context().grantPermissions([]);
  await intercom.ring();

  await answerAndWaitForVideo(phone);

  await expect(phone.getButton(/^No microphone or camera access.*Open settings$/)).toBeVisible();
  expect(await intercom.getState()).toMatchObject({
    state: 'active',
    receivedAudioFrameCount: 0,
    receivedVideoFrameCount: 0,
  });
});

test('ends the call as missed when the phone disappears', async ({phone, api, intercom}) => {
  await intercom.ring();
  await answerAndWaitForVideo(phone);

  await phone.page.close();

  await expect.poll(() => intercom.getState()).toMatchObject({state: 'idle'});
  await expect
    .poll(() => listRows(api, '/call-logs'))
    .toMatchObject([{outcome: 'missed', answeredBy: expect.any(String)}]);
});

test('rings a call that started before the app connected', async ({phone, intercom, site}) => {
  await phone.waitForStoredSession(site.accounts.staffUser);
  await phone.page.goto('about:blank');
  await intercom.ring();

  await phone.page.goto('/');

  await expect(phone.getButton('Answer')).toBeVisible();
});

test('switches to a waiting call', async ({phone, api, intercom, simulator, site}) => {
  const secondIntercom = await createIntercom(simulator, site, {name: 'Garage'});
  await intercom.ring();
  await answerAndWaitForVideo(phone);
  await secondIntercom.ring();

  await phone.tapButton('Answer Garage instead');

  await expect
    .poll(() => listRows(api, '/call-logs'))
    .toMatchObject([
      {intercomName: 'Garage', state: 'active'},
      {intercomName: 'Main entrance', outcome: 'answered', state: 'ended'},
    ]);
  await expect.poll(() => getDecodedFrameCount(phone)).toBeGreaterThan(0);
});

test('rings over a sheet and keeps the half-filled form', async ({phone, intercom}) => {
  await phone.tapButton('New visit');
  await phone.fillField('Name', 'Tomás Silva');
  await phone.tapButton('Back');
  await expect(phone.getButton('Keep editing')).toBeVisible();

  await intercom.ring();
  await phone.tapButton('Decline');
  await phone.tapButton('Keep editing');

  await expect(phone.page.getByRole('textbox', {name: 'Name', exact: true})).toHaveValue(
    'Tomás Silva',
  );
});
