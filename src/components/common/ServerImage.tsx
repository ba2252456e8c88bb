import type {ReactElement} from 'react';
import {Image, type ImageProps} from 'react-native';

import {imageApi} from '../../api/imageApi';

interface ServerImageProps extends Omit<ImageProps, 'source'> {
  /** Relative to the server's origin. */
  path: string;
  /** Shown while the image loads, and if it cannot be loaded. */
  fallback: ReactElement;
}

export function ServerImage({path, fallback, ...imageProps}: ServerImageProps): ReactElement {
  const {currentData: uri} = imageApi.useGetImageDataUriQuery(path);
  return uri ? <Image source={{uri}} {...imageProps} /> : fallback;
}
