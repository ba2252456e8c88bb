import {startStore} from '../../../test/startStore';
import {signOut} from '../sessionThunks';

it('identifies the user and site at sign-in', async () => {
  const {services} = await startStore();

  expect(services.crashReporter.setIdentity).toHaveBeenLastCalledWith({
    staffId: 'user',
    siteId: 'site',
  });
});

it('clears the identity at sign-out', async () => {
  const {services, store} = await startStore();

  await store.dispatch(signOut());

  expect(services.crashReporter.setIdentity).toHaveBeenLastCalledWith(null);
});
