import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';

import {buildUnit} from '../../../test/factories';
import {buildDelayedReply, type Reply} from '../../../test/InMemoryServer';
import {advanceTime, disconnectServer, startStore, type TestApp} from '../../../test/startStore';
import {api} from '../../api/generated';
import {selectConnectionStatus} from '../slices/connectionSlice';

function sendSlowRequest({server, store}: TestApp, reply: Reply) {
  server.setReply('GET /units/slow', buildDelayedReply(reply, 1000));
  store.dispatch(api.endpoints.getUnit.initiate({id: 'slow'}));
}

function reportNetworkLoss() {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({isConnected: false} as NetInfoState);
}

it('reports connecting while only the socket is down', async () => {
  const {store, socket} = await startStore();

  await socket.receiveEvent('disconnect');

  expect(selectConnectionStatus(store.getState())).toBe('connecting');
});

it('reports offline after a request times out', async () => {
  const app = await startStore();
  sendSlowRequest(app, 'timeout');

  await advanceTime(1000);

  expect(selectConnectionStatus(app.store.getState())).toBe('offline');
});

it('stays live when a request times out after a later one succeeded', async () => {
  const app = await startStore();
  sendSlowRequest(app, 'timeout');
  await advanceTime(500);
  await app.store.dispatch(api.endpoints.getUnit.initiate({id: 'unit-1204'}));

  await advanceTime(500);

  expect(selectConnectionStatus(app.store.getState())).toBe('live');
});

it('stays offline when a request that preceded the network loss succeeds', async () => {
  const app = await startStore();
  sendSlowRequest(app, {body: buildUnit()});
  await advanceTime(500);
  reportNetworkLoss();

  await advanceTime(500);

  expect(selectConnectionStatus(app.store.getState())).toBe('offline');
});

it('stays offline when a request that preceded a failed one succeeds', async () => {
  const app = await startStore();
  sendSlowRequest(app, {body: buildUnit()});
  await advanceTime(500);
  await disconnectServer(app);

  await advanceTime(500);

  expect(selectConnectionStatus(app.store.getState())).toBe('offline');
});

it('recovers through the health check while NetInfo still reports no network', async () => {
  const {store} = await startStore();
  reportNetworkLoss();

  await advanceTime(3000);

  expect(selectConnectionStatus(store.getState())).toBe('live');
});

it('reconnects the socket without backoff once the server is reachable again', async () => {
  const app = await startStore();
  await disconnectServer(app);
  app.server.isReachable = true;

  await advanceTime(3000);

  expect(app.socket.connect).toHaveBeenCalledTimes(1);
});
