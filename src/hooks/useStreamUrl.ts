import {useEffect, useState} from 'react';

import type {Camera} from '../api/generated';
import {SECOND_MS} from '../constants/timing';
import {refetchCamera} from '../store/collections/cameras';
import {useAppDispatch} from '../store/hooks';
import {useClock} from './useClock';

const RENEWAL_MARGIN_MS = 30 * SECOND_MS;
const RENEWAL_RETRY_INTERVAL_MS = 5 * SECOND_MS;

function getTokenState(camera: Camera, nowMs: number): 'valid' | 'expiring' | 'expired' {
  if (camera.streamUrlExpiresAt === null) {
    return 'valid';
  }
  const remainingMs = Date.parse(camera.streamUrlExpiresAt) - nowMs;
  if (remainingMs <= 0) {
    return 'expired';
  }
  return remainingMs <= RENEWAL_MARGIN_MS ? 'expiring' : 'valid';
}

/**
 * Returns the URL to play, or null while its token is expired. Each response carries a new token
 * and each new URL restarts the player, so a relayed camera's URL changes only near its expiry.
 */
export function useStreamUrl(camera: Camera): string | null {
  const dispatch = useAppDispatch();
  const [pinnedCamera, setPinnedCamera] = useState(camera);
  const pinnedTokenState = useClock(nowMs => getTokenState(pinnedCamera, nowMs));
  const needsRenewal = useClock(nowMs => getTokenState(camera, nowMs) !== 'valid');

  const isRelayed = pinnedCamera.streamUrlExpiresAt !== null && camera.streamUrlExpiresAt !== null;
  const keepsPinnedUrl = isRelayed && (pinnedTokenState === 'valid' || needsRenewal);
  if (camera.streamUrl !== pinnedCamera.streamUrl && !keepsPinnedUrl) {
    setPinnedCamera(camera);
  }

  useEffect(() => {
    if (!needsRenewal) {
      return;
    }
    dispatch(refetchCamera(camera.id));
    const timer = setInterval(() => dispatch(refetchCamera(camera.id)), RENEWAL_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [camera.id, dispatch, needsRenewal]);

  return pinnedTokenState === 'expired' ? null : pinnedCamera.streamUrl;
}
