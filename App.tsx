import type {ReactElement} from 'react';

import {ErrorBoundary} from './src/components/common/ErrorBoundary';
import {LockScreenRoot} from './src/navigator/LockScreenRoot';
import {RootNavigator} from './src/navigator/RootNavigator';
import {AppProviders, type AppDependencies} from './src/providers/AppProviders';

interface AppProps extends AppDependencies {
  isOverLockScreen?: boolean;
}

export function App({services, store, isOverLockScreen = false}: AppProps): ReactElement {
  return (
    <AppProviders services={services} store={store}>
      <ErrorBoundary onError={error => services.crashReporter.reportError(error)}>
        {isOverLockScreen ? <LockScreenRoot /> : <RootNavigator />}
      </ErrorBoundary>
    </AppProviders>
  );
}
