import {measureAsyncFunction} from 'reassure';

import {acceptWrites, createPackage, createVisit, listQueuedKinds} from '../../../test/queue';
import {disconnectServer, startStore, type TestApp} from '../../../test/startStore';
import {selectPendingPackages} from '../collections/packages';
import {selectListedVisits} from '../collections/visits';
import {reachabilityMeasured} from '../slices/connectionSlice';
import {storage} from '../storage';

async function startStoreWithQueue(writeCount: number, hasLists: boolean) {
  jest.clearAllTimers();
  await storage.clear();
  const app = await startStore();
  acceptWrites(app.server);
  await disconnectServer(app);
  for (let index = 0; index < writeCount; index += 2) {
    await createVisit(app, `visit-${index}`);
    await createPackage(app, `package-${index}`);
  }
  if (hasLists) {
    // The mounted lists run these selectors after each notification.
    app.store.subscribe(() => {
      selectListedVisits(app.store.getState());
      selectPendingPackages(app.store.getState());
    });
  }
  app.server.isReachable = true;
  return app;
}

it.each([
  {writeCount: 500, hasLists: false},
  {writeCount: 50, hasLists: false},
  {writeCount: 500, hasLists: true},
  {writeCount: 50, hasLists: true},
])('replays $writeCount writes with hasLists $hasLists', async ({writeCount, hasLists}) => {
  let app: TestApp;

  const {meanDuration} = await measureAsyncFunction(
    async () => {
      app.store.dispatch(reachabilityMeasured(true));
      await jest.advanceTimersByTimeAsync(0);
    },
    {
      runs: 5,
      async beforeEach() {
        app = await startStoreWithQueue(writeCount, hasLists);
      },
      afterEach: () => expect(listQueuedKinds(app)).toEqual([]),
    },
  );

  process.stdout.write(
    `${writeCount} queued, hasLists ${hasLists}: ${(meanDuration / writeCount).toFixed(2)} ms per write\n`,
  );
});
