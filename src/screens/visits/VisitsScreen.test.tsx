import {screen} from '@testing-library/react-native';

import {buildParkedVisit, buildVisit} from '../../../test/factories';
import {buildDelayedReply, InMemoryServer} from '../../../test/InMemoryServer';
import {fillField, pressButton, pressControl, renderApp} from '../../../test/renderApp';
import {advanceTime, disconnectServer} from '../../../test/startStore';

it('offers to register a visitor when the list is empty', async () => {
  await renderApp();

  expect(screen.getByRole('button', {name: 'Register a visitor'})).toBeOnTheScreen();
});

it('loads the list on Retry after a timeout', async () => {
  const server = new InMemoryServer();
  server.setReply('GET /visits', 'timeout');
  server.setReply('GET /units', 'timeout');
  await renderApp({server});
  server.setReply('GET /visits', {body: {results: [buildVisit()], next: null}});

  await pressButton('Retry');

  expect(screen.getByText('Mateo Díaz')).toBeOnTheScreen();
});

it('shows the offline badge when the server is unreachable', async () => {
  await disconnectServer(await renderApp());

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('filters by state', async () => {
  const visits = [
    buildVisit({visitorName: 'Visitor A'}),
    buildVisit({visitorName: 'Visitor B', state: 'inside'}),
  ];
  await renderApp({rows: {visits}});

  await pressControl('radio', 'Inside 1');

  expect(screen.getByText(/^Visitor/)).toHaveTextContent('Visitor B');
});

it('searches history from three characters', async () => {
  const {server} = await renderApp();
  server.rowsByResource.visits = [
    buildVisit({state: 'left', startAt: '2026-05-01T15:00Z', endAt: '2026-05-01T17:00Z'}),
  ];

  await fillField('Name or plate', 'mat');

  expect(await screen.findByRole('heading', {name: 'Earlier'})).toBeOnTheScreen();
});

it('changes the parking chip on time', async () => {
  await renderApp({rows: {visits: [buildParkedVisit({endAt: '2027-03-01T15:00:05Z'})]}});

  await advanceTime(6000);

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

it('names the plate that still occupies an assigned space', async () => {
  const overstaying = buildParkedVisit({
    state: 'inside',
    plateNorm: 'KJTR48',
    startAt: '2027-03-01T12:00Z',
    endAt: '2027-03-01T14:00Z',
  });

  await renderApp({rows: {visits: [overstaying, buildParkedVisit()]}});

  expect(screen.getByText('KJTR48 is still in this space')).toBeOnTheScreen();
});

it('marks entry after one confirming tap', async () => {
  const visit = buildVisit();
  const {server} = await renderApp({rows: {visits: [visit]}});
  server.setReply('POST /visits/:id/entry', {body: {...visit, state: 'inside'}});

  await pressButton('Mark entry for Mateo Díaz');
  await pressButton('Mark entry');

  expect(screen.getByRole('button', {name: 'Mark exit for Mateo Díaz'})).toBeOnTheScreen();
});

it('keeps the next visitor’s sheet open when an earlier entry completes', async () => {
  const visit = buildVisit();
  const {server} = await renderApp({
    rows: {visits: [visit, buildVisit({visitorName: 'Ana Soto'})]},
  });
  const reply = {body: {...visit, state: 'inside'}};
  server.setReply('POST /visits/:id/entry', buildDelayedReply(reply, 1000));
  await pressButton('Mark entry for Mateo Díaz');
  await pressButton('Mark entry');
  await pressButton('Close');

  await pressButton('Mark entry for Ana Soto');
  await advanceTime(1000);

  expect(screen.getByRole('heading', {name: 'Ana Soto'})).toBeOnTheScreen();
});
