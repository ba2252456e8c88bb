import {buildDelayedReply} from '../../../test/InMemoryServer';
import {advanceTime, startStore} from '../../../test/startStore';
import {listApi, type Page} from '../../api/listApi';
import type {AppStore} from '../createStore';
import {createFeed} from './createFeed';

type Row = {id: string; at: string; updatedAt: string};

const feed = createFeed<Row>({resource: 'access-events'}, ({at}) => at);
const {getFeed} = listApi.endpoints;

function buildRow(id: string, time: string, updateTime = time): Row {
  return {id, at: `2027-03-01T${time}Z`, updatedAt: `2027-03-01T${updateTime}Z`};
}

async function loadFeed(page: Page<Row>) {
  const {store, server} = await startStore();
  server.setReply('GET /access-events', {body: page});
  await store.dispatch(getFeed.initiate(feed.query));
  return store;
}

function listIds(store: AppStore) {
  const {data} = getFeed.select(feed.query)(store.getState());
  return data?.pages.flatMap(page => page.results.map(row => row.id));
}

it.each([
  ['13:00', ['new', 'a', 'b']],
  ['11:00', ['a', 'new', 'b']],
  ['09:00', ['a', 'b', 'new']],
])('inserts a row of %s in timestamp order', async (time, expectedIds) => {
  const store = await loadFeed({
    results: [buildRow('a', '12:00'), buildRow('b', '10:00')],
    next: null,
  });

  await store.dispatch(feed.upsertRow(buildRow('new', time)));

  expect(listIds(store)).toEqual(expectedIds);
});

it('keeps the identity of a row that an insertion shifts', async () => {
  const store = await loadFeed({results: [buildRow('a', '12:00')], next: null});
  const rowBeforeInsertion = feed.selectRow(store.getState(), 'a');

  await store.dispatch(feed.upsertRow(buildRow('new', '13:00')));

  expect(feed.selectRow(store.getState(), 'a')).toBe(rowBeforeInsertion);
});

it('skips a row that belongs to a page that is not loaded', async () => {
  const store = await loadFeed({results: [buildRow('a', '12:00')], next: 'cursor'});

  await store.dispatch(feed.upsertRow(buildRow('old', '09:00')));

  expect(listIds(store)).toEqual(['a']);
});

it('replaces a row with its newer version', async () => {
  const store = await loadFeed({results: [buildRow('a', '12:00')], next: null});

  await store.dispatch(feed.upsertRow(buildRow('a', '12:00', '12:30')));

  expect(feed.selectRow(store.getState(), 'a')?.updatedAt).toBe('2027-03-01T12:30Z');
});

it('ignores an older version of a row', async () => {
  const store = await loadFeed({results: [buildRow('a', '12:00', '12:30')], next: null});

  await store.dispatch(feed.upsertRow(buildRow('a', '12:00')));

  expect(feed.selectRow(store.getState(), 'a')?.updatedAt).toBe('2027-03-01T12:30Z');
});

it('keeps a row that arrives during a fetch', async () => {
  const {store, server} = await startStore();
  const body = {results: [buildRow('a', '12:00')], next: null};
  server.setReply('GET /access-events', buildDelayedReply({body}, 1_000));
  store.dispatch(getFeed.initiate(feed.query));

  store.dispatch(feed.upsertRow(buildRow('new', '13:00')));
  await advanceTime(2_000);

  expect(listIds(store)).toEqual(['new', 'a']);
});
