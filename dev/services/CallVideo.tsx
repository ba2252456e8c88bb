import {useEffect, useRef, type CSSProperties, type ReactElement} from 'react';

import type {CallVideoProps} from '../../src/services/CallVideo';
import {streamsById} from './callMedia';

const VIDEO_STYLE: CSSProperties = {position: 'absolute', width: '100%', height: '100%'};

export function CallVideo({videoUrl}: CallVideoProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = streamsById.get(videoUrl) ?? null;
    }
  }, [videoUrl]);
  return (
    <video ref={videoRef} data-testid="call-video" autoPlay muted playsInline style={VIDEO_STYLE} />
  );
}
