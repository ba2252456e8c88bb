import {useLayoutEffect, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {ActiveCallControls, RingingCallControls} from '../../components/calls/CallControls';
import {CallHeader} from '../../components/calls/CallHeader';
import {CallLayout} from '../../components/calls/CallLayout';
import {CallPicture} from '../../components/calls/CallPicture';
import {CallResultPanel} from '../../components/calls/CallResultPanel';
import {OpenCallDoorButton} from '../../components/calls/OpenCallDoorButton';
import {PermissionBanner} from '../../components/calls/PermissionBanner';
import {WaitingCallBanner} from '../../components/calls/WaitingCallBanner';
import {useBlockTouches} from '../../providers/TouchBlockerProvider';
import {useAppSelector} from '../../store/hooks';
import {selectActiveCall, selectDisplayedCall, selectEndedCall} from '../../store/slices/callSlice';

const MAX_COMPACT_HEIGHT = 700;

interface CallScreenProps {
  /** Hides Open door until the call is answered, and offers no way into the app. */
  isOverLockScreen?: boolean;
}

/** Shows the ringing, active or just ended call. It needs no navigator. */
export function CallScreen({isOverLockScreen = false}: CallScreenProps): ReactElement | null {
  const {height} = useWindowDimensions();
  const call = useAppSelector(selectDisplayedCall);
  const activeCall = useAppSelector(selectActiveCall);
  const endedCall = useAppSelector(selectEndedCall);
  const blockTouches = useBlockTouches();

  // A tap for the previous screen or call must not reach this call, nor a tap for it the next one.
  useLayoutEffect(() => {
    blockTouches();
    return blockTouches;
  }, [blockTouches, call?.id]);

  if (!call) {
    return null;
  }

  const header = (
    <CallHeader
      intercomName={call.intercomName}
      activeCall={activeCall}
      canMinimize={activeCall !== null && !isOverLockScreen}
      isCompact={height <= MAX_COMPACT_HEIGHT}
    />
  );
  if (endedCall) {
    return (
      <CallLayout
        header={header}
        picture={<CallResultPanel endedCall={endedCall} />}
        banners={<WaitingCallBanner />}
        controls={null}
      />
    );
  }
  const canOpenDoor = !isOverLockScreen || activeCall?.isAccepted;
  return (
    <CallLayout
      key={call.id}
      header={header}
      picture={<CallPicture cameraId={call.cameraId} activeCall={activeCall} />}
      banners={
        <>
          <WaitingCallBanner />
          <PermissionBanner call={call} />
        </>
      }
      controls={
        <>
          {canOpenDoor && <OpenCallDoorButton call={call} />}
          {activeCall ? (
            <ActiveCallControls activeCall={activeCall} />
          ) : (
            <RingingCallControls callId={call.id} />
          )}
        </>
      }
    />
  );
}
