import Hls from 'hls.js';
import {useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement} from 'react';

import type {VideoPlayerProps} from '../../src/services/VideoPlayer';

const VIDEO_STYLE: CSSProperties = {position: 'absolute', width: '100%', height: '100%'};

export function VideoPlayer({uri, onProgress, onError}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const hls = new Hls({enableWorker: false, backBufferLength: 0});
    hls.on(Hls.Events.ERROR, (_event, {fatal}) => {
      if (fatal) {
        reportError();
      }
    });
    hls.loadSource(uri);
    hls.attachMedia(videoRef.current!);
    return () => hls.destroy();
  }, [uri]);

  return (
    <video
      ref={videoRef}
      style={VIDEO_STYLE}
      autoPlay
      muted
      playsInline
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
    />
  );
}
