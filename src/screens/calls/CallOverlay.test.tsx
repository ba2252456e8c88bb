import {screen} from '@testing-library/react-native';
import {BackHandler, Keyboard, Platform} from 'react-native';

import {answerCall, ringCall} from '../../../test/calls';
import {buildCallLog, buildCompletedCallLog} from '../../../test/factories/calls';
import {fillField, pressButton, renderApp} from '../../../test/renderApp';
import {advanceTime, type TestApp} from '../../../test/startStore';

let app: TestApp;

beforeEach(async () => {
  app = await renderApp();
});

it('returns to the half-filled form after the call', async () => {
  await pressButton('New visit');
  await fillField('Name', 'Tomás Silva');
  await answerCall(app);

  await app.socket.receiveEvent('call_ended', buildCompletedCallLog());
  await advanceTime(3000);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tomás Silva');
});

it('dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await ringCall(app);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('keeps a minimized call connected while the app is in use', async () => {
  await answerCall(app);

  await pressButton('Use the app during the call');
  await pressButton('New visit');
  await pressButton('Return to call');

  expect(screen.getByRole('button', {name: 'Hang up'})).toBeOnTheScreen();
});

it('restores a minimized call for a waiting call', async () => {
  await answerCall(app);
  await pressButton('Use the app during the call');

  await ringCall(app, buildCallLog({id: 'second-call'}));

  expect(screen.getByText('Call waiting')).toBeOnTheScreen();
});

it('consumes Android’s Back', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await ringCall(app);
  platform.restore();

  const [, handleBackPress] = addBackListener.mock.lastCall!;
  expect(handleBackPress({} as never)).toBe(true);
});
