import {measureAsyncFunction} from 'reassure';

import {buildVisit} from '../../../test/factories';
import {acceptWrites, listQueuedKinds, markEntry} from '../../../test/queue';
import {disconnectServer, startStore, type TestApp} from '../../../test/startStore';
import {selectPendingPackages} from '../collections/packages';
import {selectListedVisits} from '../collections/visits';
import {reachabilityMeasured} from '../slices/connectionSlice';
import {storage} from '../storage';

/** A list update costs time in proportion to its rows, so only the queue's length varies. */
const VISIT_COUNT = 500;

async function startStoreWithQueue(writeCount: number) {
  jest.clearAllTimers();
  await storage.clear();
  const visits = Array.from({length: VISIT_COUNT}, () => buildVisit());
  const app = await startStore({rows: {visits}});
  acceptWrites(app.server);
  await disconnectServer(app);
  for (const {id} of visits.slice(0, writeCount)) {
    await markEntry(app, id);
  }
  // The mounted lists run these selectors after each notification.
  app.store.subscribe(() => {
    selectListedVisits(app.store.getState());
    selectPendingPackages(app.store.getState());
  });
  app.server.isReachable = true;
  return app;
}

it.each([500, 50])('replays %i queued writes', async writeCount => {
  let app: TestApp;

  const {meanDuration} = await measureAsyncFunction(
    async () => {
      app.store.dispatch(reachabilityMeasured(true));
      await jest.advanceTimersByTimeAsync(0);
    },
    {
      runs: 5,
      async beforeEach() {
        app = await startStoreWithQueue(writeCount);
      },
      afterEach: () => expect(listQueuedKinds(app)).toEqual([]),
    },
  );

  const msPerWrite = (meanDuration / writeCount).toFixed(2);
  process.stdout.write(`${writeCount} queued: ${msPerWrite} ms per write\n`);
});
