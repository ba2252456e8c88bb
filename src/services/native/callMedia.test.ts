import {Platform, Vibration} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {mediaDevices, MediaStream, RTCPeerConnection} from 'react-native-webrtc';

import type {IceServer} from '../../api/generated';
import {createCallMedia} from './callMedia';

jest.mock('react-native-incall-manager');
jest.mock('react-native-webrtc', () => ({
  mediaDevices: {getUserMedia: jest.fn()},
  MediaStream: jest.fn(),
  RTCPeerConnection: jest.fn(),
}));

function buildTransceiver(kind: string) {
  const appliedEncodings: object[] = [];
  return {
    appliedEncodings,
    direction: 'recvonly',
    currentDirection: 'sendrecv',
    sender: {
      getParameters: () => ({encodings: [{active: true}]}),
      setParameters: async ({encodings}: {encodings: object[]}) =>
        appliedEncodings.push(...encodings),
      replaceTrack: jest.fn(),
    },
    receiver: {track: {kind}},
  };
}

function openConnection(iceServers: IceServer[] = []) {
  const audio = buildTransceiver('audio');
  const video = buildTransceiver('video');
  const eventHandlers: Record<string, (event?: object) => void> = {};
  const peerConnection = {
    connectionState: 'new',
    addEventListener: (type: string, handler: () => void) => (eventHandlers[type] = handler),
    close: jest.fn(),
    createAnswer: async () => ({sdp: 'v=0 answer'}),
    getTransceivers: () => [audio, video],
    setLocalDescription: jest.fn(),
    setRemoteDescription: jest.fn(),
  };
  const microphoneTrack = {kind: 'audio', enabled: true, stop: jest.fn()};
  const microphoneStream = {getTracks: () => [microphoneTrack], release: jest.fn()};
  jest.mocked(RTCPeerConnection).mockReturnValue(peerConnection as never);
  jest.mocked(MediaStream).mockReturnValue({toURL: () => 'stream-tag'} as never);
  jest.mocked(mediaDevices.getUserMedia).mockResolvedValue(microphoneStream as never);

  const listener = {onLocalCandidate: jest.fn(), onConnectionChange: jest.fn()};
  const connection = createCallMedia().createConnection({sdp: 'v=0 offer', iceServers}, listener);
  return {
    connection,
    listener,
    peerConnection,
    eventHandlers,
    audio,
    video,
    microphoneTrack,
    microphoneStream,
  };
}

describe('negotiation', () => {
  it('returns the answer’s SDP', async () => {
    const {connection} = openConnection();

    expect(await connection.createAnswer()).toBe('v=0 answer');
  });

  it('sets no local description, which would start ICE, before applyAnswer()', async () => {
    const {connection, peerConnection} = openConnection();

    await connection.createAnswer();

    expect(peerConnection.setLocalDescription).not.toHaveBeenCalled();
  });

  it('returns the URL of the remote video', async () => {
    const {connection} = openConnection();

    expect(await connection.applyAnswer('v=0 answer')).toEqual({videoUrl: 'stream-tag'});
  });

  it('negotiates sendrecv video without a camera track', async () => {
    const {connection, video} = openConnection();

    await connection.createAnswer();

    expect(video.direction).toBe('sendrecv');
  });

  it('returns no video URL if the video section is inactive', async () => {
    const {connection, video} = openConnection();
    video.currentDirection = 'inactive';

    expect(await connection.applyAnswer('v=0 answer')).toEqual({videoUrl: null});
  });

  it('passes mutable copies of the ICE servers', () => {
    openConnection([Object.freeze({urls: ['turn:turn.test']})]);

    const [server] = jest.mocked(RTCPeerConnection).mock.lastCall![0]!.iceServers!;
    expect(server).toEqual({urls: ['turn:turn.test']});
    expect(Object.isFrozen(server)).toBe(false);
  });

  it.each([
    [
      {candidate: 'candidate:1', sdpMid: '0'},
      [[{candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: null}]],
    ],
    [{candidate: ''}, []],
    [null, [[null]]],
  ])('reports the candidate %j as %j', (candidate, expected) => {
    const {eventHandlers, listener} = openConnection();

    eventHandlers.icecandidate!({candidate});

    expect(listener.onLocalCandidate.mock.calls).toEqual(expected);
  });

  it('reports no state change after close()', () => {
    const {connection, eventHandlers, listener} = openConnection();
    connection.close();

    eventHandlers.connectionstatechange!();

    expect(listener.onConnectionChange).not.toHaveBeenCalled();
  });
});

describe('capture', () => {
  it('sends the microphone on the audio transceiver', async () => {
    const {connection, audio, microphoneTrack} = openConnection();

    await connection.startCapture('microphone');

    expect(audio.sender.replaceTrack).toHaveBeenCalledWith(microphoneTrack);
  });

  it('applies a mute that preceded the capture', async () => {
    const {connection, microphoneTrack} = openConnection();
    connection.setMuted(true);

    await connection.startCapture('microphone');

    expect(microphoneTrack.enabled).toBe(false);
  });

  it('resolves to false if getUserMedia fails', async () => {
    const {connection} = openConnection();
    jest.mocked(mediaDevices.getUserMedia).mockRejectedValue(new Error('NotReadableError'));

    expect(await connection.startCapture('microphone')).toBe(false);
  });

  it('releases the microphone on close()', async () => {
    const {connection, microphoneTrack, microphoneStream} = openConnection();
    await connection.startCapture('microphone');

    connection.close();

    expect(microphoneTrack.stop).toHaveBeenCalledTimes(1);
    expect(microphoneStream.release).toHaveBeenCalledTimes(1);
  });

  it('releases a microphone that opens after close()', async () => {
    const {connection, microphoneStream} = openConnection();
    const capture = connection.startCapture('microphone');

    connection.close();
    await capture;

    expect(microphoneStream.release).toHaveBeenCalledTimes(1);
  });
});

describe('capture on Android', () => {
  let replacedPlatform: jest.ReplaceProperty<typeof Platform.OS>;
  beforeEach(() => {
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => replacedPlatform.restore());

  it('restarts the audio sender, which can have started before the permission was granted', async () => {
    const {connection, audio} = openConnection();

    await connection.startCapture('microphone');

    expect(audio.appliedEncodings).toEqual([{active: false}, {active: true}]);
  });

  it('does not interrupt the audio sender for the camera', async () => {
    const {connection, audio} = openConnection();

    await connection.startCapture('camera');

    expect(audio.appliedEncodings).toEqual([]);
  });
});

describe('audio mode', () => {
  function getInvocationOrder(method: 'start' | 'stop' | 'startRingtone' | 'stopRingtone') {
    return jest.mocked(InCallManager[method]).mock.invocationCallOrder[0]!;
  }

  it('plays the bundled ringtone with repeated vibration', () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');

    createCallMedia().setAudioMode('ringing');

    expect(InCallManager.startRingtone).toHaveBeenCalledWith('_BUNDLE_', 0, 'playback', -1);
    expect(vibrate).toHaveBeenCalledWith([0, 1000, 1000], true);
  });

  it('stops the ringtone before it starts the call’s audio session', () => {
    const callMedia = createCallMedia();
    callMedia.setAudioMode('ringing');

    callMedia.setAudioMode('inCall');

    expect(getInvocationOrder('stopRingtone')).toBeLessThan(getInvocationOrder('start'));
  });

  it('stops the call’s audio session before it rings a waiting call', () => {
    const callMedia = createCallMedia();
    callMedia.setAudioMode('inCall');

    callMedia.setAudioMode('ringing');

    expect(getInvocationOrder('stop')).toBeLessThan(getInvocationOrder('startRingtone'));
  });
});
