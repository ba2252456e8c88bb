import {useNavigationState} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';

import {useAppSelector} from '../store/hooks';
import {selectProfile, selectSiteKey} from '../store/slices/sessionSlice';
import {storage} from '../store/storage';
import type {RootState} from '../store/types';

function selectStorageKey(state: RootState): string {
  return `alerts-read-until:${selectSiteKey(state)}:${selectProfile(state)?.id}`;
}

/**
 * Returns the time up to which this user has read the alerts, in milliseconds. It advances to
 * `newestShownMs` when another tab is selected, but not when one alert is opened.
 */
export function useAlertsReadUntil(newestShownMs: number): number {
  const storageKey = useAppSelector(selectStorageKey);
  const isTabSelected = useNavigationState(({routes, index}) => routes[index]?.name === 'Alerts');
  // Infinity marks no alert as unread until the stored value is loaded.
  const [readUntilMs, setReadUntilMs] = useState(Infinity);
  const shownUntilMs = useRef(0);

  useEffect(() => {
    storage.getItem(storageKey).then(storedValue => setReadUntilMs(Number(storedValue ?? 0)));
  }, [storageKey]);

  useEffect(() => {
    if (isTabSelected) {
      shownUntilMs.current = newestShownMs;
    } else {
      setReadUntilMs(previousMs => Math.max(previousMs, shownUntilMs.current));
    }
  }, [isTabSelected, newestShownMs]);

  // Stored at once, because the list can unmount or the process end while the tab is selected.
  useEffect(() => {
    if (isTabSelected && newestShownMs > readUntilMs) {
      storage.setItem(storageKey, String(newestShownMs));
    }
  }, [isTabSelected, newestShownMs, readUntilMs, storageKey]);

  return readUntilMs;
}
