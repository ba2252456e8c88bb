import fc from 'fast-check';

import {buildProfile} from '../../../test/factories';
import {buildErrorReply, type InMemoryServer, type Reply} from '../../../test/InMemoryServer';
import {
  buildSuccessReply,
  createPackage,
  createVisit,
  getSubjectId,
  handOverPackage,
  markEntry,
  markExit,
  uploadPhoto,
  WRITE_ROUTES,
  type WriteRoute,
} from '../../../test/queue';
import {
  acceptSignIn,
  advanceTime,
  disconnectServer,
  flushUpdates,
  reconnectServer,
  restartStore,
  startStore,
  type TestApp,
} from '../../../test/startStore';
import {signIn} from '../sessionThunks';
import {selectProfile} from '../slices/sessionSlice';
import {listStorageKeys, storage} from '../storage';

// The one test runs 100 scenarios.
jest.setTimeout(600_000);

const RETRY_INTERVAL_MS = 5000;
const PHOTO_ROUTE = 'PUT /packages/:id/photo';
const FAULTS = [
  'none',
  'lostRequest',
  'lostResponse',
  '500',
  '500AfterCommit',
  '401',
  'sessionExpired',
  'killedAfterCommit',
] as const;
const EVENTS = ['disconnect', 'reconnect', 'restart', 'wait'] as const;
const SUBJECT_IDS = ['v1', 'v2', 'v3', 'p1', 'p2', 'p3'] as const;

type Fault = (typeof FAULTS)[number];
/** A subject id stands for the next write of that subject. */
type Step = (typeof EVENTS | typeof SUBJECT_IDS)[number];

const VISIT_WRITES = [
  {route: 'POST /visits', submit: createVisit},
  {route: 'POST /visits/:id/entry', submit: markEntry},
  {route: 'POST /visits/:id/exit', submit: markExit},
];
const PACKAGE_WRITES = [
  {route: 'POST /packages', submit: createPackage},
  {route: PHOTO_ROUTE, submit: uploadPhoto},
  {route: 'POST /packages/:id/hand-over', submit: handOverPackage},
];

/** Applies one fault to each write request. Only a byte-identical repeat is deduplicated. */
class FaultInjector {
  readonly committedWrites: string[] = [];
  private readonly seenRequests = new Set<string>();

  constructor(
    private readonly server: InMemoryServer,
    readonly faults: Fault[],
  ) {
    for (const route of WRITE_ROUTES) {
      server.setReply(route, request =>
        this.applyNextFault(() => {
          const isCommitted = this.commitWrite(route, getSubjectId(request), request.body);
          return isCommitted
            ? buildSuccessReply(route, request)
            : buildErrorReply(404, 'not_found');
        }),
      );
    }
  }

  private commitWrite(route: WriteRoute, subjectId: string, body: object) {
    if (route.includes(':id') && !this.committedWrites.some(write => write.endsWith(subjectId))) {
      return false;
    }
    const requestKey = JSON.stringify([route, subjectId, {...body, queued: undefined}]);
    if (!this.seenRequests.has(requestKey)) {
      this.seenRequests.add(requestKey);
      this.committedWrites.push(`${route} ${subjectId}`);
    }
    return true;
  }

  private applyNextFault(handleRequest: () => Reply): Reply | Promise<Reply> {
    switch (this.faults.shift() ?? 'none') {
      case 'none':
        return handleRequest();
      case 'lostRequest':
        return 'unreachable';
      case 'lostResponse':
        handleRequest();
        return 'timeout';
      case '500':
        return buildErrorReply(500, 'server_error');
      case '500AfterCommit':
        handleRequest();
        return buildErrorReply(500, 'server_error');
      case '401':
        return buildErrorReply(401, 'invalid_token');
      case 'sessionExpired':
        this.server.setReply('POST /auth/refresh', buildErrorReply(401, 'invalid_token'));
        return buildErrorReply(401, 'invalid_token');
      case 'killedAfterCommit':
        handleRequest();
        // Stays pending, so the request is in flight at the next restart.
        return new Promise(() => {});
    }
  }
}

async function ensureSignedIn(app: TestApp) {
  if (selectProfile(app.store.getState()) === null) {
    app.server.isReachable = true;
    acceptSignIn(app.server, buildProfile());
    await app.store.dispatch(signIn({email: 'camila@example.com', password: 'password'}));
  }
}

async function runScenario(steps: Step[], faults: Fault[]) {
  jest.clearAllTimers();
  await storage.clear();
  let app = await startStore();
  const injector = new FaultInjector(app.server, [...faults]);
  const submittedWrites: string[] = [];

  async function submitNextWrite(subjectId: string) {
    const writeCount = submittedWrites.filter(write => write.endsWith(subjectId)).length;
    const nextWrite = (subjectId.startsWith('v') ? VISIT_WRITES : PACKAGE_WRITES)[writeCount];
    if (nextWrite) {
      submittedWrites.push(`${nextWrite.route} ${subjectId}`);
      // Not awaited: it never settles after killedAfterCommit.
      nextWrite.submit(app, subjectId);
    }
    await flushUpdates();
  }

  for (const step of steps) {
    if (step === 'disconnect') {
      await disconnectServer(app);
    } else if (step === 'reconnect') {
      await reconnectServer(app);
    } else if (step === 'restart') {
      app = await restartStore(app);
    } else if (step === 'wait') {
      await advanceTime(RETRY_INTERVAL_MS);
    } else {
      await ensureSignedIn(app);
      await submitNextWrite(step);
    }
  }

  injector.faults.length = 0;
  app = await restartStore(app);
  await reconnectServer(app);
  await ensureSignedIn(app);
  await advanceTime(RETRY_INTERVAL_MS);
  return {app, submittedWrites, committedWrites: injector.committedWrites};
}

function omitPhotos(writes: string[]) {
  return writes.filter(write => !write.startsWith(PHOTO_ROUTE));
}

it('commits each write once and in order under any faults and restarts', async () => {
  const steps = fc.array(fc.constantFrom(...EVENTS, ...SUBJECT_IDS), {maxLength: 40, size: 'max'});
  const faults = fc.array(fc.constantFrom(...FAULTS), {maxLength: 20, size: 'max'});

  await fc.assert(
    fc.asyncProperty(steps, faults, async (...scenario) => {
      const {app, submittedWrites, committedWrites} = await runScenario(...scenario);

      expect([...committedWrites].sort()).toEqual([...submittedWrites].sort());
      expect(omitPhotos(committedWrites)).toEqual(omitPhotos(submittedWrites));
      expect(await listStorageKeys('queue:')).toEqual([]);
      expect(app.services.photoStorage.files.size).toBe(0);
    }),
    {seed: 20270301, numRuns: 100},
  );
});
