import {useEffect, useRef, useState} from 'react';

import {SECOND_MS} from '../constants/timing';

type PlaybackStatus = 'connecting' | 'verifying' | 'live' | 'stalled' | 'failed';

const STALL_TIMEOUT_MS = 2 * SECOND_MS;

/** A new player replays the last three segments of a frozen stream. Playback must outlast them. */
const VERIFICATION_MS = 10 * SECOND_MS;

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
 * Derives one player's status from its events. `onTimeout` is called when the player needs a
 * remount, and must keep its identity between renders.
 */
export function usePlaybackWatchdog(onTimeout: () => void): PlaybackWatchdog {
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
      setStatus(Date.now() - playbackStartMsRef.current < VERIFICATION_MS ? 'verifying' : 'live');
      clearTimeout(stallTimerRef.current);
      stallTimerRef.current = setTimeout(() => setStatus('stalled'), STALL_TIMEOUT_MS);
    }
    previousPositionRef.current = positionSeconds;
  }

  return {status, handleProgress, handleError: () => setStatus('failed')};
}
