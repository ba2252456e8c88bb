import {submitHandOver, submitNewPackage, submitPhoto} from '../src/store/queue/packageWrites';
import {submitMovement, submitNewVisit} from '../src/store/queue/visitWrites';
import {buildVisit, NOW} from './factories';
import {buildDeliveredPackage, buildPackage} from './factories/packages';
import type {InMemoryServer, ReceivedRequest, Reply} from './InMemoryServer';
import type {TestApp} from './startStore';

type RowBuilder = (id: string, body: ReceivedRequest['body']) => object;

const ROW_BUILDERS = {
  'POST /visits': (_id, body) => buildVisit(body),
  'POST /visits/:id/entry': id => buildVisit({id, state: 'inside', enteredAt: NOW}),
  'POST /visits/:id/exit': id => buildVisit({id, state: 'left', enteredAt: NOW, leftAt: NOW}),
  'POST /packages': (_id, body) => buildPackage(body),
  'PUT /packages/:id/photo': id => buildPackage({id}),
  'POST /packages/:id/hand-over': (id, body) => buildDeliveredPackage({id, ...body}),
} satisfies Record<string, RowBuilder>;

export type WriteRoute = keyof typeof ROW_BUILDERS;

export const WRITE_ROUTES = Object.keys(ROW_BUILDERS) as WriteRoute[];

export function getSubjectId({route, body}: ReceivedRequest) {
  return route.split('/')[2] ?? String(body.id);
}

export function buildSuccessReply(route: WriteRoute, request: ReceivedRequest): Reply {
  return {body: ROW_BUILDERS[route](getSubjectId(request), request.body)};
}

export function acceptWrites(server: InMemoryServer) {
  WRITE_ROUTES.forEach(route =>
    server.setReply(route, request => buildSuccessReply(route, request)),
  );
}

/** Leaves requests to `route` pending until the returned function is called. */
export function deferReply(server: InMemoryServer, route: WriteRoute) {
  let resolveReply: (reply: Reply) => void;
  const reply = new Promise<Reply>(resolve => {
    resolveReply = resolve;
  });
  server.setReply(route, () => reply);
  return (value: Reply) => resolveReply(value);
}

export function listSentWrites({server}: TestApp) {
  return server.requests
    .map(({route}) => route)
    .filter(route => /^(POST|PUT) \/(visits|packages)/.test(route));
}

export function listQueuedKinds({store}: TestApp) {
  return store.getState().queue.entries.map(({write}) => write.kind);
}

export function createVisit({store}: TestApp, id: string) {
  const {visitorName, unitId, startAt, endAt} = buildVisit();
  return store.dispatch(submitNewVisit({id, visitorName, unitId, startAt, endAt}));
}

export function markEntry({store}: TestApp, id: string) {
  return store.dispatch(submitMovement(buildVisit({id}), 'entry'));
}

export function markExit({store}: TestApp, id: string) {
  return store.dispatch(submitMovement(buildVisit({id}), 'exit'));
}

export function createPackage({store}: TestApp, id: string) {
  const parcel = buildPackage({id});
  return store.dispatch(submitNewPackage(parcel, parcel));
}

export function uploadPhoto({store}: TestApp, id: string) {
  return store.dispatch(submitPhoto(buildPackage({id}), 'file:///tmp/capture.jpg'));
}

export async function handOverPackage({store}: TestApp, id: string) {
  const errorsById = await store.dispatch(submitHandOver([buildPackage({id})], 'Ana Soto'));
  return {error: errorsById[id]};
}
