import {screen} from '@testing-library/react-native';

import {buildParkedVisit} from '../../../test/factories';
import {buildAuthorization} from '../../../test/factories/authorizations';
import {fillField, pressButton, pressControl, renderApp} from '../../../test/renderApp';
import {advanceTime} from '../../../test/startStore';

const EXPECTED_BODY = {
  visitorName: 'Mateo Díaz',
  unitId: 'unit-1204',
  needsParking: true,
  plate: 'ab-12 cd',
};

async function renderFormWithHistory() {
  const app = await renderApp();
  app.server.setReply('GET /visits/suggestions', {body: {results: [buildParkedVisit()]}});
  await pressButton('New visit');
  return app;
}

it('fills the form from a visitor suggested by name', async () => {
  const {server} = await renderFormWithHistory();
  await fillField('Name', 'mat');
  await advanceTime(500);
  await advanceTime(500);

  await pressButton(/Mateo Díaz/);
  await pressButton('Save');

  expect(server.listBodies('POST /visits')).toMatchObject([EXPECTED_BODY]);
});

it('suggests a visitor by plate', async () => {
  await renderFormWithHistory();
  await pressControl('switch', 'Needs parking');

  await fillField('Licence plate', 'ab1');

  expect(await screen.findByRole('button', {name: /Mateo Díaz/})).toBeOnTheScreen();
});

it('registers a past visitor again', async () => {
  const {server} = await renderApp({rows: {visits: [buildParkedVisit({state: 'left'})]}});
  await pressButton(/Mateo Díaz/);

  await pressButton('Register again');
  await pressButton('Save');

  expect(server.listBodies('POST /visits')).toMatchObject([EXPECTED_BODY]);
});

it.each([
  [1, 1],
  [2, 0],
])(
  'on a Monday, an authorization for weekday %d shows %d pre-approved visitor',
  async (weekday, expectedCount) => {
    await renderApp({
      rows: {'recurring-authorizations': [buildAuthorization({weekdays: [weekday]})]},
    });
    await pressButton('New visit');

    await fillField('Name', 'ros');

    expect(screen.queryAllByText(/Pre-approved/)).toHaveLength(expectedCount);
  },
);

describe('scanning an ID barcode that has no name', () => {
  beforeEach(async () => {
    await renderFormWithHistory();
    await fillField('Name', 'Tomás Silva');
    await pressButton('Scan ID');
    await fillField('Barcode text', 'https://registry.example/?RUN=20347878-K');
  });

  it('fills the document number', () => {
    expect(screen.getByLabelText('ID document (optional)')).toHaveDisplayValue('20347878-K');
  });

  it('keeps the typed name', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tomás Silva');
  });
});
