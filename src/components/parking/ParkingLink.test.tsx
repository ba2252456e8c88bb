import {screen} from '@testing-library/react-native';

import {buildParkedVisit} from '../../../test/factories';
import {buildParkingSpace} from '../../../test/factories/parking';
import {renderApp} from '../../../test/renderApp';

it('shows the count of free spaces', async () => {
  await renderApp({rows: {'parking-spaces': [buildParkingSpace()]}});

  expect(screen.getByRole('button', {name: 'Parking'})).toHaveTextContent(/1 free/);
});

it('shows Full when no space is free', async () => {
  const visits = [buildParkedVisit({state: 'inside'})];

  await renderApp({rows: {visits, 'parking-spaces': [buildParkingSpace()]}});

  expect(screen.getByRole('button', {name: 'Parking'})).toHaveTextContent(/Full/);
});

it('is hidden at a site without spaces', async () => {
  await renderApp();

  expect(screen.queryByRole('button', {name: 'Parking'})).toBeNull();
});
