import {screen} from '@testing-library/react-native';

import {buildCallLog} from '../../test/factories/calls';
import {pressButton, renderApp} from '../../test/renderApp';
import {advanceTime} from '../../test/startStore';

it('blocks touches after a button press', async () => {
  await renderApp();

  await pressButton('Register a visitor');

  expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
});

it('accepts touches again after 400 ms', async () => {
  await renderApp();
  await pressButton('Register a visitor');

  await advanceTime(400);

  expect(screen.queryByTestId('touch-blocker')).toBeNull();
});

it('blocks touches when the call screen appears', async () => {
  const {socket} = await renderApp();

  await socket.receiveEvent('call_ringing', buildCallLog());

  expect(screen.getByTestId('touch-blocker', {includeHiddenElements: true})).toBeOnTheScreen();
});

it('blocks touches when the call screen closes', async () => {
  const {socket} = await renderApp();
  await socket.receiveEvent('call_ringing', buildCallLog());
  await advanceTime(1000);

  await pressButton('Decline');

  expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
});

it('blocks touches when a waiting call replaces a declined one', async () => {
  const {socket} = await renderApp();
  await socket.receiveEvent('call_ringing', buildCallLog());
  await socket.receiveEvent('call_ringing', buildCallLog({id: 'second-call'}));
  await advanceTime(1000);

  await pressButton('Decline');

  expect(screen.getByTestId('touch-blocker', {includeHiddenElements: true})).toBeOnTheScreen();
});
