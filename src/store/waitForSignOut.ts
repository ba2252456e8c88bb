import type {AppStore} from './createStore';
import {selectIsRehydrated} from './rootReducer';
import {selectSiteKey} from './slices/sessionSlice';

/** Resolves once the stored session has loaded and no user is signed in to a configured site. */
export function waitForSignOut(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    function checkSession(): void {
      if (selectIsRehydrated(store.getState()) && selectSiteKey(store.getState()) === null) {
        unsubscribe();
        resolve();
      }
    }

    const unsubscribe = store.subscribe(checkSession);
    checkSession();
  });
}
