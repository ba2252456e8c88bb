import {useEffect, type ReactElement} from 'react';
import {BackHandler} from 'react-native';

import {ToastHost} from '../components/common/ToastHost';
import {useServices} from '../providers/ServicesProvider';
import {CallScreen} from '../screens/calls/CallScreen';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectIsCallVisible} from '../store/slices/callSlice';
import {lockScreenEntered, lockScreenExited} from '../store/slices/notificationSlice';
import {runInForeground} from '../utils/appState';

/** The content of Android's CallActivity. It has no navigator, so only the call is reachable. */
export function LockScreenRoot(): ReactElement {
  const dispatch = useAppDispatch();
  const {deviceSettings} = useServices();
  const isCallVisible = useAppSelector(selectIsCallVisible);

  useEffect(() => {
    dispatch(lockScreenEntered());
    return () => runInForeground(() => dispatch(lockScreenExited()));
  }, [dispatch]);

  // Back would destroy the activity, and the call library stops the call's audio session with it.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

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
