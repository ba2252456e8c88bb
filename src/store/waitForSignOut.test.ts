import {createFakeServices} from '../../test/fakes';
import {flushUpdates, startStore} from '../../test/startStore';
import {createStore} from './createStore';
import {signOut} from './sessionThunks';
import {waitForSignOut} from './waitForSignOut';

it('stays pending while a stored session loads and remains signed in', async () => {
  const {services} = await startStore();
  const onResolve = jest.fn();

  waitForSignOut(createStore(services)).then(onResolve);
  await flushUpdates();

  expect(onResolve).not.toHaveBeenCalled();
});

it('resolves if no session is stored', async () => {
  const onResolve = jest.fn();

  waitForSignOut(createStore(createFakeServices())).then(onResolve);
  await flushUpdates();

  expect(onResolve).toHaveBeenCalled();
});

it('resolves at sign-out', async () => {
  const {store} = await startStore();
  const onResolve = jest.fn();
  waitForSignOut(store).then(onResolve);

  await store.dispatch(signOut());

  expect(onResolve).toHaveBeenCalled();
});
