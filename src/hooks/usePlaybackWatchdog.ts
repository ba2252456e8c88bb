import {useEffect, useRef, useState} from 'react';

import {SECOND_MS} from '../constants/timing';

export type PlaybackStatus = 'connecting' | 'live' | 'stalled' | 'failed';

const STALL_TIMEOUT_MS = 2 * SECOND_MS;

/** How long each status may last. The relay can take several seconds to start an idle camera. */
const STATUS_TIMEOUTS_MS = {
  connecting: 15 * SECOND_MS,
  stalled: 5 * SECOND_MS,
  failed: 3 * SECOND_MS,
};

interface PlaybackWatchdog {
  status: PlaybackStatus;
  handleProgress(positionSeconds: number): void;
  handleError(): void;
}

/**
 * Derives one player's status from its events, and calls `onTimeout` when it needs a remount.
 * `onTimeout` must keep its identity between renders.
 */
export function usePlaybackWatchdog(onTimeout: () => void): PlaybackWatchdog {
  const [status, setStatus] = useState<PlaybackStatus>('connecting');
  const previousPositionRef = useRef(Infinity);
  const stallTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(stallTimerRef.current), []);

  useEffect(() => {
    if (status === 'live') {
      return;
    }
    const timer = setTimeout(onTimeout, STATUS_TIMEOUTS_MS[status]);
    return () => clearTimeout(timer);
  }, [onTimeout, status]);

  function handleProgress(positionSeconds: number): void {
    // Android measures the position from the playlist's sliding start, so a stall can decrease it.
    if (positionSeconds > previousPositionRef.current) {
      setStatus('live');
      clearTimeout(stallTimerRef.current);
      stallTimerRef.current = setTimeout(() => setStatus('stalled'), STALL_TIMEOUT_MS);
    }
    previousPositionRef.current = positionSeconds;
  }

  return {status, handleProgress, handleError: () => setStatus('failed')};
}
