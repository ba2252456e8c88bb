import {render, screen} from '@testing-library/react-native';

import {App} from '../../App';
import {buildVisit} from '../../test/factories';
import {buildAccessPoint} from '../../test/factories/access';
import {buildCallLog} from '../../test/factories/calls';
import {pressButton} from '../../test/renderApp';
import {flushUpdates, startStore} from '../../test/startStore';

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
