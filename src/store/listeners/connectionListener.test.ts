import {buildDelayedReply} from '../../../test/InMemoryServer';
import {advanceTime, disconnectServer, startStore, type TestApp} from '../../../test/startStore';
import {api} from '../../api/generated';
import {selectConnectionStatus} from '../slices/connectionSlice';

function sendHangingRequest({server, store}: TestApp) {
  server.setReply('GET /units/hanging', buildDelayedReply('timeout', 1000));
  store.dispatch(api.endpoints.getUnit.initiate({id: 'hanging'}));
}

it('reports connecting while only the socket is down', async () => {
  const {store, socket} = await startStore();

  await socket.receiveEvent('disconnect');

  expect(selectConnectionStatus(store.getState())).toBe('connecting');
});

it('reports offline after a request times out', async () => {
  const app = await startStore();
  sendHangingRequest(app);

  await advanceTime(1000);

  expect(selectConnectionStatus(app.store.getState())).toBe('offline');
});

it('stays live when a request times out after a later one succeeded', async () => {
  const app = await startStore();
  sendHangingRequest(app);
  await advanceTime(500);
  await app.store.dispatch(api.endpoints.getUnit.initiate({id: 'unit-1204'}));

  await advanceTime(500);

  expect(selectConnectionStatus(app.store.getState())).toBe('live');
});

it('reconnects the socket without backoff once the server is reachable again', async () => {
  const app = await startStore();
  await disconnectServer(app);
  app.server.isReachable = true;

  await advanceTime(3000);

  expect(app.socket.connect).toHaveBeenCalledTimes(1);
});
