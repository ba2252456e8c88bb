import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {i18n} from '../i18n';
import type {Services} from '../services';
import type {AppStore} from '../store/createStore';
import {ServicesProvider} from './ServicesProvider';
import {ThemeProvider} from './ThemeProvider';
import {TouchBlockerProvider} from './TouchBlockerProvider';

export interface AppDependencies {
  services: Services;
  store: AppStore;
}

export function AppProviders({
  services,
  store,
  children,
}: PropsWithChildren<AppDependencies>): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <ServicesProvider value={services}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <TouchBlockerProvider>{children}</TouchBlockerProvider>
              </ThemeProvider>
            </I18nextProvider>
          </ServicesProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
