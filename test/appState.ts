import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import {flushUpdates} from './startStore';

const listeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  listeners.clear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
});

export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await act(async () => listeners.forEach(listener => listener(appState)));
  await flushUpdates();
}
