import {screen} from '@testing-library/react-native';

import {buildParkedVisit, buildVisit} from '../../../test/factories';
import {fillField, openScreen, pressButton, renderApp} from '../../../test/renderApp';
import {advanceTime, disconnectServer} from '../../../test/startStore';
import type {Visit} from '../../api/generated';

async function renderDetail(visit: Visit) {
  const app = await renderApp({rows: {visits: [visit]}});
  await openScreen('VisitDetail', {visitId: visit.id});
  return app;
}

it('masks the ID document', async () => {
  await renderDetail(buildVisit({document: 'X1234567'}));

  expect(screen.getByText('ID ••••567')).toBeOnTheScreen();
});

it('reveals the ID document on a tap', async () => {
  await renderDetail(buildVisit({document: 'X1234567'}));

  await pressButton(/ID ••••567/);

  expect(screen.getByText('ID X1234567')).toBeOnTheScreen();
});

it('shows the entry time in the timeline', async () => {
  await renderDetail(buildVisit({state: 'inside', enteredAt: '2027-03-01T14:42:00Z'}));

  expect(screen.getByText('11:42')).toBeOnTheScreen();
});

it('disables Mark exit immediately after the entry', async () => {
  await renderDetail(buildVisit({state: 'inside', enteredAt: '2027-03-01T15:00:00Z'}));

  expect(screen.getByRole('button', {name: 'Mark exit'})).toBeDisabled();
});

it('enables Mark exit 3 seconds after the entry', async () => {
  await renderDetail(buildVisit({state: 'inside', enteredAt: '2027-03-01T15:00:00Z'}));

  await advanceTime(3000);

  expect(screen.getByRole('button', {name: 'Mark exit'})).toBeEnabled();
});

it('hides Delete once the visitor is inside', async () => {
  await renderDetail(buildVisit({state: 'inside'}));

  expect(screen.queryByRole('button', {name: 'Delete visit'})).toBeNull();
});

it('deletes an expected visit after confirmation', async () => {
  const {server} = await renderDetail(buildVisit());

  await pressButton('Delete visit');
  await pressButton('Delete');

  expect(server.listBodies('DELETE /visits/:id')).toHaveLength(1);
});

it('reports the space that Retry parking assigns', async () => {
  const {server} = await renderDetail(
    buildParkedVisit({parkingSpaceId: null, parkingIssue: 'no_space'}),
  );
  server.setReply('POST /visits/:id/retry-parking', {body: buildParkedVisit()});

  await pressButton('Retry parking');

  expect(screen.getByText('Space V1 assigned')).toBeOnTheScreen();
});

it('refuses Retry parking offline', async () => {
  await disconnectServer(
    await renderDetail(buildParkedVisit({parkingSpaceId: null, parkingIssue: 'no_space'})),
  );

  await pressButton('Retry parking');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('sends only the edited fields', async () => {
  const {server} = await renderDetail(buildVisit());
  await pressButton('Edit visit');

  await fillField('Reason (optional)', 'Dinner');
  await pressButton('Save');

  expect(server.listBodies('PATCH /visits/:id')).toEqual([{reason: 'Dinner'}]);
});
