import type {Phone} from './Phone';

declare global {
  interface Window {
    lastPeerConnection?: RTCPeerConnection;
    releaseAnswer(): void;
  }
}

/** Makes the peer connection of each later call available to getDecodedFrameCount(). */
export async function recordPeerConnections({page}: Phone) {
  await page.evaluate(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        window.lastPeerConnection = this;
      }
    };
  });
}

export function getDecodedFrameCount({page}: Phone): Promise<number> {
  return page.evaluate(async () => {
    const reports = [...((await window.lastPeerConnection?.getStats())?.values() ?? [])];
    const video = reports.find(({type, kind}) => type === 'inbound-rtp' && kind === 'video');
    return video?.framesDecoded ?? 0;
  });
}

/** Suspends the phone's negotiation before it sends the answer, until releaseAnswer(). */
export async function suspendAnswer({page}: Phone) {
  await page.evaluate(() => {
    const release = new Promise<void>(resolve => (window.releaseAnswer = resolve));
    window.RTCPeerConnection = class extends RTCPeerConnection {
      async setRemoteDescription(description: RTCSessionDescriptionInit) {
        await super.setRemoteDescription(description);
        await release;
      }
    };
  });
}

export async function releaseAnswer({page}: Phone) {
  await page.evaluate(() => window.releaseAnswer());
}
