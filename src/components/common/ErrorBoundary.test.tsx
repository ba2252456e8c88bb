import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../test/fakes';
import {pressButton, renderApp} from '../../../test/renderApp';

const error = new Error('setKeepScreenOn failed.');

function renderFailingApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  jest.spyOn(services.deviceSettings, 'setKeepScreenOn').mockImplementationOnce(() => {
    throw error;
  });
  return renderApp({services});
}

it('reports the error', async () => {
  const {services} = await renderFailingApp();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
});

it('reopens the app from the recovery screen, still signed in', async () => {
  await renderFailingApp();

  await pressButton('Reopen Lintel');

  expect(screen.getByText('Alameda Towers')).toBeOnTheScreen();
});
