import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {App} from '../App';
import {navigationRef} from '../src/navigator/navigationRef';
import {flushUpdates, startStore, type StoreOptions} from './startStore';

export async function renderApp(options?: StoreOptions) {
  const app = await startStore(options);
  render(<App services={app.services} store={app.store} />);
  await flushUpdates();
  return app;
}

export async function openScreen(name: string, params?: object) {
  act(() => navigationRef.navigate(...([name, params] as never)));
  await flushUpdates();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', {name}));
  await flushUpdates();
}

export async function pressControl(role: 'radio' | 'switch', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, {name}));
  await flushUpdates();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
