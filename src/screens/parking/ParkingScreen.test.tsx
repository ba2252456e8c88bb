import {act, screen} from '@testing-library/react-native';

import {buildParkedVisit} from '../../../test/factories';
import {buildParkingSpace} from '../../../test/factories/parking';
import {buildErrorReply, InMemoryServer} from '../../../test/InMemoryServer';
import {openScreen, renderApp} from '../../../test/renderApp';
import {advanceTime, disconnectServer, flushUpdates} from '../../../test/startStore';
import type {Visit} from '../../api/generated';
import {submitMovement} from '../../store/queue/visitWrites';

async function renderParking(...visits: Visit[]) {
  const app = await renderApp({rows: {visits, 'parking-spaces': [buildParkingSpace()]}});
  await openScreen('Parking');
  return app;
}

it('changes an occupied space to overstayed as time passes', async () => {
  await renderParking(buildParkedVisit({state: 'inside', endAt: '2027-03-01T15:00:30Z'}));

  await advanceTime(61_000);

  expect(screen.getByLabelText('Overstayed: 1')).toBeOnTheScreen();
});

it('shows tomorrow’s reservation on a free space', async () => {
  await renderParking(
    buildParkedVisit({startAt: '2027-03-02T13:00:00Z', endAt: '2027-03-02T15:00:00Z'}),
  );

  expect(screen.getByText('Next: AB12CD · Tomorrow 10:00')).toBeOnTheScreen();
});

it('warns when two visits are inside with one space', async () => {
  await renderParking(
    buildParkedVisit({
      state: 'inside',
      startAt: '2027-03-01T12:00:00Z',
      endAt: '2027-03-01T14:00:00Z',
    }),
    buildParkedVisit({state: 'inside', plateNorm: 'KJTR48'}),
  );

  expect(screen.getByText('KJTR48 is also inside with this space')).toBeOnTheScreen();
});

it('frees a space after an exit that is queued offline', async () => {
  const visit = buildParkedVisit({state: 'inside'});
  const app = await renderParking(visit);
  await disconnectServer(app);

  await act(() => app.store.dispatch(submitMovement(visit, 'exit')));
  await flushUpdates();

  expect(screen.getByLabelText('Free: 1')).toBeOnTheScreen();
});

it('shows an error instead of free spaces when the visits cannot be loaded', async () => {
  const server = new InMemoryServer({'parking-spaces': [buildParkingSpace()]});
  server.setReply('GET /visits', buildErrorReply(500, 'server_error'));
  await renderApp({server});

  await openScreen('Parking');

  expect(screen.getByText('Could not load this')).toBeOnTheScreen();
});
