import {acceptWrites, listQueuedKinds} from '../../../test/queue';
import {createFakeServices} from '../../../test/fakes';
import {InMemoryServer} from '../../../test/InMemoryServer';
import {startStore} from '../../../test/startStore';
import {storage} from '../storage';

/** Installed phones hold these keys and values. If a test fails, migrate them; do not edit them. */
const VERSION_1_QUEUE = {
  'queue:https://desk.test/site:7': `{"version":1,"sequence":7,"wasSent":true,"rejection":null,
    "write":{"kind":"createVisit","subjectId":"v1","subjectName":"Ana","body":{"id":"v1",
    "visitorName":"Ana","unitId":"u1","startAt":"2027-03-01T10:00:00Z",
    "endAt":"2027-03-01T12:00:00Z","at":"2027-03-01T10:00:00Z","recordedBy":"s1"}}}`,
  'queue:https://desk.test/site:8': `{"version":1,"sequence":8,"wasSent":false,"rejection":null,
    "write":{"kind":"markEntry","subjectId":"v1","subjectName":"Ana",
    "body":{"eventId":"e1","at":"2027-03-01T10:01:00Z","recordedBy":"s1"}}}`,
  'queue:https://desk.test/site:10': `{"version":1,"sequence":10,"wasSent":false,"rejection":null,
    "write":{"kind":"createPackage","subjectId":"p1","subjectName":"803",
    "body":{"id":"p1","unitId":"u1","receivedAt":"2027-03-01T10:03:00Z","recordedBy":"s1"}}}`,
  'queue:https://desk.test/site:9': `{"version":1,"sequence":9,"wasSent":false,"rejection":null,
    "write":{"kind":"markExit","subjectId":"v1","subjectName":"Ana",
    "body":{"eventId":"e2","at":"2027-03-01T10:02:00Z","recordedBy":"s1"}}}`,
  'queue:https://desk.test/site:11': `{"version":1,"sequence":11,"wasSent":false,"rejection":null,
    "write":{"kind":"uploadPhoto","subjectId":"p1","subjectName":"803",
    "body":{"fileName":"f1.jpg","at":"2027-03-01T10:03:00Z"}}}`,
  'queue:https://desk.test/site:12': `{"version":1,"sequence":12,"wasSent":false,"rejection":null,
    "write":{"kind":"handOverPackage","subjectId":"p1","subjectName":"803",
    "body":{"receivedBy":"Luis","deliveredAt":"2027-03-01T10:04:00Z","recordedBy":"s1"}}}`,
  'queue:https://desk.test/site:13': `{"version":1,"sequence":13,"wasSent":false,"rejection":null,
    "write":{"kind":"logOpenFailure","subjectId":"a1","subjectName":"Lobby",
    "body":{"eventId":"e3","at":"2027-03-01T10:05:00Z","recordedBy":"s1"}}}`,
  'queue:https://desk.test/site:14': `{"version":1,"sequence":14,"wasSent":true,
    "rejection":{"status":409,"code":"invalid_transition","detail":"Expected state 'inside'."},
    "write":{"kind":"markExit","subjectId":"v2","subjectName":"Eva",
    "body":{"eventId":"e4","at":"2027-03-01T10:06:00Z","recordedBy":"s1"}}}`,
};

async function openVersion1Queue() {
  await storage.setMany(VERSION_1_QUEUE);
  const services = createFakeServices();
  services.photoStorage.files.set('f1.jpg', new ArrayBuffer(3));
  const server = new InMemoryServer();
  acceptWrites(server);
  server.setReply('POST /access-points/:id/open-failures', {body: {id: 'e3'}});
  return startStore({server, services});
}

it('replays each kind of version 1 write in sequence order', async () => {
  const {server} = await openVersion1Queue();

  expect(server.requests.filter(({route}) => /^POST \/(?!auth)/.test(route))).toMatchObject([
    {route: 'POST /visits', body: {id: 'v1', at: '2027-03-01T10:00:00Z', queued: true}},
    {route: 'POST /visits/v1/entry', body: {eventId: 'e1', queued: true}},
    {route: 'POST /visits/v1/exit', body: {eventId: 'e2'}},
    {route: 'POST /packages', body: {id: 'p1', recordedBy: 's1'}},
    {route: 'POST /packages/p1/hand-over', body: {receivedBy: 'Luis'}},
    {route: 'POST /access-points/a1/open-failures', body: {eventId: 'e3'}},
  ]);
});

it('uploads a version 1 photo', async () => {
  const {server} = await openVersion1Queue();

  expect(server.listBodies('PUT /packages/p1/photo')).toHaveLength(1);
});

it('keeps a rejected version 1 write for review', async () => {
  expect(listQueuedKinds(await openVersion1Queue())).toEqual(['markExit']);
});
