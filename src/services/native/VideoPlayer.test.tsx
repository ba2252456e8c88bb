import {render} from '@testing-library/react-native';
import Video, {type OnProgressData, type ReactVideoProps} from 'react-native-video';

import {VideoPlayer} from './VideoPlayer';

jest.mock('react-native-video', () => jest.fn(() => null));

function renderPlayer() {
  const handlers = {onProgress: jest.fn(), onError: jest.fn()};
  render(<VideoPlayer uri="https://cameras.test/lobby" {...handlers} />);
  const videoProps: ReactVideoProps = jest.mocked(Video).mock.calls[0]![0];
  return {...handlers, videoProps};
}

it('declares a URL without a file extension as HLS', () => {
  expect(renderPlayer().videoProps.source).toMatchObject({
    uri: 'https://cameras.test/lobby',
    type: 'm3u8',
  });
});

it('plays muted without taking audio focus', () => {
  expect(renderPlayer().videoProps).toMatchObject({
    muted: true,
    disableFocus: true,
    disableAudioSessionManagement: true,
  });
});

it('hides the live badge of the Android player', () => {
  expect(renderPlayer().videoProps.controlsStyles).toEqual({hideLiveBadge: true});
});

it('reports the playback position', () => {
  const {videoProps, onProgress} = renderPlayer();

  videoProps.onProgress?.({currentTime: 4.5} as OnProgressData);

  expect(onProgress).toHaveBeenCalledWith(4.5);
});

it('reports the end of the stream as an error', () => {
  const {videoProps, onError} = renderPlayer();

  videoProps.onEnd?.();

  expect(onError).toHaveBeenCalledTimes(1);
});
