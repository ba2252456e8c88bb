import {measureAsyncFunction} from 'reassure';

import {acceptWrites, createPackage, createVisit, listQueuedKinds} from '../../../test/queue';
import {disconnectServer, startStore, type TestApp} from '../../../test/startStore';
import {reachabilityMeasured} from '../slices/connectionSlice';
import {storage} from '../storage';

async function startStoreWithQueue(writeCount: number) {
  jest.clearAllTimers();
  await storage.clear();
  const app = await startStore();
  acceptWrites(app.server);
  await disconnectServer(app);
  for (let index = 0; index < writeCount; index += 2) {
    await createVisit(app, `visit-${index}`);
    await createPackage(app, `package-${index}`);
  }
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
      async beforeEach() {
        app = await startStoreWithQueue(writeCount);
      },
      afterEach: () => expect(listQueuedKinds(app)).toEqual([]),
    },
  );

  process.stdout.write(
    `${writeCount} queued: ${(meanDuration / writeCount).toFixed(2)} ms per write\n`,
  );
});
