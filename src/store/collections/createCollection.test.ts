import {buildUnit, buildVisit} from '../../../test/factories';
import {buildDelayedReply, InMemoryServer} from '../../../test/InMemoryServer';
import {
  advanceTime,
  disconnectServer,
  flushUpdates,
  reconnectServer,
  restartStore,
  startStore,
} from '../../../test/startStore';
import {api} from '../../api/generated';
import {MINUTE_MS} from '../../constants/timing';
import {storage} from '../storage';
import {units} from './units';
import {selectListedVisits} from './visits';

const EMPTY_PAGE = {body: {results: [], next: null}};

it('restores the cached visits on a cold start without a connection', async () => {
  const visit = buildVisit();
  const app = await startStore({rows: {visits: [visit]}});
  await advanceTime(1000);
  await disconnectServer(app);

  const {store} = await restartStore(app);

  expect(selectListedVisits(store.getState())).toEqual([visit]);
});

it('refetches visits after a reconnect', async () => {
  const app = await startStore();
  await disconnectServer(app);
  app.server.rowsByResource.visits = [buildVisit({id: 'missed'})];

  await reconnectServer(app);

  expect(selectListedVisits(app.store.getState())).toMatchObject([{id: 'missed'}]);
});

it('fetches every page of the current visits', async () => {
  const app = await startStore();
  await disconnectServer(app);
  app.server.setReply('GET /visits', ({params}) => ({
    body: {results: [buildVisit()], next: params.cursor ? null : 'page-2'},
  }));

  await reconnectServer(app);

  expect(selectListedVisits(app.store.getState())).toHaveLength(2);
});

it('keeps a visit that arrives on the socket during a fetch', async () => {
  const {store, server, socket} = await startStore();
  server.setReply('GET /visits', buildDelayedReply(EMPTY_PAGE, 1000));
  store.dispatch(api.util.invalidateTags(['visits']));
  await flushUpdates();

  await socket.receiveEvent('visit_updated', buildVisit({id: 'new'}));
  await advanceTime(1000);

  expect(selectListedVisits(store.getState())).toMatchObject([{id: 'new'}]);
});

it('ignores a socket event that is older than the cached visit', async () => {
  const visit = buildVisit({state: 'inside'});
  const {store, socket} = await startStore({rows: {visits: [visit]}});

  await socket.receiveEvent('visit_updated', {
    ...visit,
    state: 'expected',
    updatedAt: '2027-03-01T14:00:00Z',
  });

  expect(selectListedVisits(store.getState())).toMatchObject([{state: 'inside'}]);
});

it('keeps a visit that arrives during the first fetch', async () => {
  const server = new InMemoryServer();
  server.setReply('GET /visits', buildDelayedReply(EMPTY_PAGE, 1000));
  const {store, socket} = await startStore({server});

  await socket.receiveEvent('visit_updated', buildVisit({id: 'new'}));
  await advanceTime(1000);

  expect(selectListedVisits(store.getState())).toMatchObject([{id: 'new'}]);
});

it('fetches the visits when their stored copy is not valid JSON', async () => {
  await storage.setItem('collection:1:https://desk.test/site:visits', '{"truncated');

  const {store} = await startStore({rows: {visits: [buildVisit({id: 'fetched'})]}});

  expect(selectListedVisits(store.getState())).toMatchObject([{id: 'fetched'}]);
});

it('refetches units after 10 minutes without a reconnect', async () => {
  const {store, server} = await startStore();
  server.rowsByResource.units = [buildUnit({label: '1501'})];

  await advanceTime(10 * MINUTE_MS);

  expect(units.selectRows(store.getState())).toMatchObject([{label: '1501'}]);
});
