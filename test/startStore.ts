import {act} from '@testing-library/react-native';
import axios from 'axios';
import {io} from 'socket.io-client';

import type {StaffUser} from '../src/api/generated';
import {createStore} from '../src/store/createStore';
import {signIn} from '../src/store/sessionThunks';
import {buildProfile, buildUnit} from './factories';
import {createFakeServices} from './fakes';
import {FakeSocket} from './fakes/FakeSocket';
import {InMemoryServer} from './InMemoryServer';

export interface StoreOptions {
  /** The server's rows by resource, such as `visits` or `access-points`. */
  rows?: InMemoryServer['rowsByResource'];
  /** The user to sign in. With null the store has only what an earlier one left in storage. */
  profile?: StaffUser | null;
  services?: ReturnType<typeof createFakeServices>;
  server?: InMemoryServer;
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending requests finish and the store notify its subscribers. */
export function flushUpdates() {
  return advanceTime(50);
}

export function acceptSignIn(server: InMemoryServer, profile: StaffUser) {
  server.setReply('POST /auth/login', {body: {token: 'access', refreshToken: 'refresh', profile}});
  server.setReply('POST /auth/refresh', {body: {token: 'refreshed'}});
  server.setReply('POST /auth/logout', {status: 204});
  server.setReply('GET /auth/profile', {body: profile});
  server.setReply('PATCH /auth/profile', {body: profile});
}

export async function startStore({
  rows = {},
  profile = buildProfile(),
  services = createFakeServices(),
  server = new InMemoryServer({units: [buildUnit()], ...rows}),
}: StoreOptions = {}) {
  const socket = new FakeSocket();
  jest.mocked(io).mockReturnValue(socket as never);
  axios.defaults.adapter = server.adapter;

  const store = createStore(services);
  await flushUpdates();
  if (profile) {
    acceptSignIn(server, profile);
    await store.dispatch(signIn({email: profile.email, password: 'password'}));
    await socket.receiveEvent('connect');
    await flushUpdates();
  }
  return {store, services, server, socket};
}

export type TestApp = Awaited<ReturnType<typeof startStore>>;

/** Stops the timers of the running store and starts another on the same storage. */
export function restartStore({services, server}: TestApp) {
  jest.clearAllTimers();
  return startStore({services, server, profile: null});
}

export async function disconnectServer({server, socket}: TestApp) {
  server.isReachable = false;
  await socket.receiveEvent('disconnect');
  await flushUpdates();
}

export async function reconnectServer({server, socket}: TestApp) {
  server.isReachable = true;
  await socket.receiveEvent('connect');
  await flushUpdates();
}
