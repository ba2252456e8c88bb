import type {ReactElement} from 'react';

import {RootNavigator} from './src/navigator/RootNavigator';
import {AppProviders, type AppDependencies} from './src/providers/AppProviders';

export function App({services, store}: AppDependencies): ReactElement {
  return (
    <AppProviders services={services} store={store}>
      <RootNavigator />
    </AppProviders>
  );
}
