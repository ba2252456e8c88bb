import {screen} from '@testing-library/react-native';

import {
  buildAnsweredCallLog,
  buildCompletedCallLog,
  buildMissedCallLog,
} from '../../../test/factories/calls';
import {buildDelayedReply} from '../../../test/InMemoryServer';
import {openScreen, pressButton, pressControl, renderApp} from '../../../test/renderApp';
import {advanceTime, flushUpdates} from '../../../test/startStore';
import type {CallLog} from '../../api/generated';

async function openCallHistory(calls: CallLog[]) {
  const app = await renderApp({rows: {'call-logs': calls}});
  await openScreen('Home', {screen: 'Alerts'});
  await pressControl('radio', 'Calls');
  return app;
}

it('lists who answered a call and that the door was opened', async () => {
  await openCallHistory([buildCompletedCallLog({doorOpened: true})]);

  expect(screen.getByText('Answered by Diego Soto\nDoor opened')).toBeOnTheScreen();
});

it('explains an empty history', async () => {
  await openCallHistory([]);

  expect(screen.getByText('No calls yet')).toBeOnTheScreen();
});

it('adds a call to the history from its socket event', async () => {
  const {socket} = await openCallHistory([]);

  await socket.receiveEvent('call_ended', buildMissedCallLog());
  await flushUpdates();

  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

it('shows why a call was missed', async () => {
  await openCallHistory([buildMissedCallLog({endReason: 'cancelled'})]);

  await pressButton(/Main entrance/);

  expect(screen.getByText('The visitor hung up before an answer')).toBeOnTheScreen();
});

it('shows the duration when the displayed call ends', async () => {
  const {socket} = await openCallHistory([buildAnsweredCallLog()]);
  await pressButton(/Main entrance/);

  await socket.receiveEvent('call_ended', buildCompletedCallLog());
  await flushUpdates();

  expect(screen.getByText('Lasted 1:12')).toBeOnTheScreen();
});

it('shows the duration of a call that ends while it is fetched', async () => {
  const {server, socket} = await openCallHistory([buildAnsweredCallLog()]);
  server.setReply('GET /call-logs/:id', buildDelayedReply({body: buildAnsweredCallLog()}, 1000));
  await pressButton(/Main entrance/);

  await socket.receiveEvent('call_ended', buildCompletedCallLog());
  await advanceTime(2000);

  expect(screen.getByText('Lasted 1:12')).toBeOnTheScreen();
});
