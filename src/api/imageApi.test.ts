import {flushUpdates, startStore, type TestApp} from '../../test/startStore';
import {selectConnectionStatus} from '../store/slices/connectionSlice';
import {imageApi} from './imageApi';

const PHOTO_ROUTE = 'GET /packages/parcel/photo';

/** The error body of an image request is a Blob, so these replies have no readable `code`. */
async function startWithPhotoStatus(status: number) {
  const app = await startStore();
  app.server.setReply(PHOTO_ROUTE, {status});
  return app;
}

async function fetchPhoto({store}: TestApp) {
  store.dispatch(imageApi.endpoints.getImageDataUri.initiate('/packages/parcel/photo'));
  await flushUpdates();
}

it('repeats an image request with a refreshed token after a 401', async () => {
  const app = await startWithPhotoStatus(401);

  await fetchPhoto(app);

  expect(app.server.requests.at(-1)).toMatchObject({
    route: PHOTO_ROUTE,
    authorization: 'Bearer refreshed',
  });
});

it('stays live when an image does not exist', async () => {
  const app = await startWithPhotoStatus(404);

  await fetchPhoto(app);

  expect(selectConnectionStatus(app.store.getState())).toBe('live');
});
