import {useEffect, useRef, useState} from 'react';

import {SECOND_MS} from '../constants/timing';

type PlaybackStatus = 'connecting' | 'verifying' | 'live' | 'stalled' | 'failed';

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

interface WatchdogOptions {
  /** How long the position must advance before the status is `live`. */
  verificationMs: number;
  /** Called when the player needs a remount. Must keep its identity between renders. */
  onTimeout(): void;
}

/** Derives one player's status from its events. */
export function usePlaybackWatchdog({
  verificationMs,
  onTimeout,
}: WatchdogOptions): PlaybackWatchdog {
  const [status, setStatus] = useState<PlaybackStatus>('connecting');
  const previousPositionRef = useRef(Infinity);
  const playbackStartMsRef = useRef<number>(undefined);
  const stallTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(stallTimerRef.current), []);

  useEffect(() => {
    if (status === 'verifying' || status === 'live') {
      return;
    }
    const timer = setTimeout(onTimeout, STATUS_TIMEOUTS_MS[status]);
    return () => clearTimeout(timer);
  }, [onTimeout, status]);

  function handleProgress(positionSeconds: number): void {
    // Android measures the position from the playlist's sliding start, so a stall can decrease it.
    if (positionSeconds > previousPositionRef.current) {
      playbackStartMsRef.current ??= Date.now();
      setStatus(Date.now() - playbackStartMsRef.current < verificationMs ? 'verifying' : 'live');
      clearTimeout(stallTimerRef.current);
      stallTimerRef.current = setTimeout(() => setStatus('stalled'), STALL_TIMEOUT_MS);
    }
    previousPositionRef.current = positionSeconds;
  }

  return {status, handleProgress, handleError: () => setStatus('failed')};
}
