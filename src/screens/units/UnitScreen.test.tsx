import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {buildUnit, buildVisit} from '../../../test/factories';
import {buildPackage} from '../../../test/factories/packages';
import {openScreen, pressButton, renderApp} from '../../../test/renderApp';
import {disconnectServer} from '../../../test/startStore';

const RESIDENT = {id: 'resident', name: 'Elena Fuentes', phone: '+56 9 5555 0101'};

function openUnit() {
  return openScreen('Unit', {unitId: 'unit-1204'});
}

it('dials a resident', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderApp({rows: {units: [buildUnit({residents: [RESIDENT]})]}});
  await openUnit();

  await pressButton('Call Elena Fuentes');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+56955550101');
});

it('has no call button for a resident without a phone number', async () => {
  await renderApp({rows: {units: [buildUnit({residents: [{...RESIDENT, phone: ''}]})]}});

  await openUnit();

  expect(screen.getByText('No phone number')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Call/})).toBeNull();
});

it('lists only the pending packages of the unit', async () => {
  const packages = [
    buildPackage({unitId: 'unit-1204', carrier: 'DHL'}),
    buildPackage({unitId: 'unit-803', carrier: 'FedEx'}),
  ];
  await renderApp({rows: {packages}});

  await openUnit();

  expect(screen.getByText(/DHL/)).toBeOnTheScreen();
  expect(screen.queryByText(/FedEx/)).toBeNull();
});

it('lists the unit’s history after its cached visits', async () => {
  const visits = [
    buildVisit({visitorName: 'Mateo Díaz'}),
    buildVisit({visitorName: 'Ana Díaz', unitId: 'unit-803'}),
  ];
  const {server} = await renderApp({rows: {visits}});
  server.rowsByResource.visits = [
    buildVisit({visitorName: 'Rosa Díaz', state: 'left', endAt: '2027-02-01T15:00:00Z'}),
  ];

  await openUnit();

  expect(screen.getAllByText(/^(Mateo|Ana|Rosa) Díaz$/).map(text => text.props.children)).toEqual([
    'Mateo Díaz',
    'Rosa Díaz',
  ]);
});

it.each(['Elena Fuentes', 'Call before sending anyone up.', /DHL/, 'Mateo Díaz'])(
  'shows %s while offline',
  async text => {
    const unit = buildUnit({residents: [RESIDENT], instructions: 'Call before sending anyone up.'});
    const app = await renderApp({
      rows: {
        units: [unit],
        visits: [buildVisit()],
        packages: [buildPackage({unitId: unit.id, carrier: 'DHL'})],
      },
    });
    await disconnectServer(app);

    await openUnit();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('explains that a removed unit is unavailable', async () => {
  await renderApp({rows: {units: []}});

  await openUnit();

  expect(screen.getByText('Unit not available')).toBeOnTheScreen();
});
