import {useEffect} from 'react';

import {useServices} from '../providers/ServicesProvider';
import {useAppSelector} from '../store/hooks';
import {selectIsCallVisible} from '../store/slices/callSlice';
import {selectPreferences} from '../store/slices/preferencesSlice';

/** Applies "Keep screen on". A call overrides it, and the call library resets it at the end. */
export function useKeepScreenOn(): void {
  const {deviceSettings} = useServices();
  const {keepsScreenOn} = useAppSelector(selectPreferences);
  const isCallVisible = useAppSelector(selectIsCallVisible);
  useEffect(() => {
    deviceSettings.setKeepScreenOn(keepsScreenOn || isCallVisible);
  }, [deviceSettings, keepsScreenOn, isCallVisible]);
}
