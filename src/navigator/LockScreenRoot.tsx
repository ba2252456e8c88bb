import {useEffect, type ReactElement} from 'react';

import {ToastHost} from '../components/common/ToastHost';
import {useServices} from '../providers/ServicesProvider';
import {CallScreen} from '../screens/calls/CallScreen';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectIsCallVisible} from '../store/slices/callSlice';
import {lockScreenMounted, lockScreenUnmounted} from '../store/slices/notificationSlice';

/** The content of Android's CallActivity. It has no navigator, so only the call is reachable. */
export function LockScreenRoot(): ReactElement {
  const dispatch = useAppDispatch();
  const {deviceSettings} = useServices();
  const isCallVisible = useAppSelector(selectIsCallVisible);

  useEffect(() => {
    dispatch(lockScreenMounted());
    return () => {
      dispatch(lockScreenUnmounted());
    };
  }, [dispatch]);

  useEffect(() => {
    if (!isCallVisible) {
      deviceSettings.closeLockScreenWindow();
    }
  }, [deviceSettings, isCallVisible]);

  return (
    <>
      <CallScreen isOverLockScreen />
      <ToastHost />
    </>
  );
}
