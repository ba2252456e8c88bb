import {render, screen} from '@testing-library/react-native';

import {App} from '../../App';
import {setAppState} from '../../test/appState';
import {buildVisit} from '../../test/factories';
import {buildAccessPoint} from '../../test/factories/access';
import {buildCallLog} from '../../test/factories/calls';
import {pressButton} from '../../test/renderApp';
import {flushUpdates, startStore} from '../../test/startStore';
import {selectCanShowModal} from '../store/selectCanShowModal';

async function renderRingingLockScreen() {
  const app = await startStore({
    rows: {
      visits: [buildVisit({visitorName: 'Mateo Díaz'})],
      'access-points': [buildAccessPoint({id: 'door'})],
    },
  });
  app.socket.emitWithAck.mockResolvedValue({error: null});
  await app.socket.receiveEvent('call_ringing', buildCallLog());
  render(<App services={app.services} store={app.store} isOverLockScreen />);
  await flushUpdates();
  return app;
}

it('renders no visitor data', async () => {
  await renderRingingLockScreen();

  expect(screen.queryByText('Mateo Díaz', {includeHiddenElements: true})).toBeNull();
});

it('hides Open door before Answer', async () => {
  await renderRingingLockScreen();

  expect(screen.queryByRole('button', {name: 'Open door'})).toBeNull();
});

it('shows Open door after Answer', async () => {
  await renderRingingLockScreen();

  await pressButton('Answer');

  expect(screen.getByRole('button', {name: 'Open door'})).toBeOnTheScreen();
});

it('closes its window after Decline', async () => {
  const {services} = await renderRingingLockScreen();

  await pressButton('Decline');

  expect(services.deviceSettings.closeLockScreenWindow).toHaveBeenCalledTimes(1);
});

describe('after its window closes', () => {
  async function closeLockScreen() {
    const {store} = await renderRingingLockScreen();
    await pressButton('Decline');
    await setAppState('background');
    screen.unmount();
    return store;
  }

  it('blocks modals while the app is in the background', async () => {
    const store = await closeLockScreen();

    expect(selectCanShowModal(store.getState())).toBe(false);
  });

  it('allows modals once the app is active', async () => {
    const store = await closeLockScreen();

    await setAppState('active');

    expect(selectCanShowModal(store.getState())).toBe(true);
  });
});
