import {screen} from '@testing-library/react-native';

import {buildVisit} from '../../test/factories';
import {openScreen, pressButton, renderApp} from '../../test/renderApp';
import {disconnectServer, flushUpdates} from '../../test/startStore';
import {listApi} from '../api/listApi';
import {currentVisits} from '../store/collections/visits';

const PAST_VISIT = buildVisit({
  id: 'past',
  startAt: '2027-02-20T15:00:00Z',
  endAt: '2027-02-20T17:00:00Z',
});

async function openPastVisit() {
  const app = await renderApp();
  app.server.setReply('GET /visits/past', {body: PAST_VISIT});
  await openScreen('VisitDetail', {visitId: 'past'});
  return app;
}

it('shows a queued entry of a visit from history', async () => {
  const app = await openPastVisit();
  await disconnectServer(app);

  await pressButton('Mark entry');

  expect(screen.getByRole('button', {name: 'Mark exit'})).toBeOnTheScreen();
});

it('keeps the latest state of a visit from history after the collection evicts it', async () => {
  const {server, socket, store} = await openPastVisit();
  const leftVisit = {...PAST_VISIT, state: 'left'};
  server.setReply('GET /visits/past', {body: leftVisit});
  await socket.receiveEvent('visit_updated', leftVisit);

  store.dispatch(listApi.util.prefetch('getCollection', currentVisits.query, {force: true}));
  await flushUpdates();

  expect(await screen.findByRole('button', {name: 'Register again'})).toBeOnTheScreen();
});
