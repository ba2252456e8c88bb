import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import type {Camera} from '../api/generated';
import {imageApi} from '../api/imageApi';

export interface Thumbnail {
  uri: string;
  capturedAt: string;
}

/** Returns the latest thumbnail that has loaded, so the previous one stays while the next loads. */
export function useCameraThumbnail({thumbnailUrl, thumbnailAt}: Camera): Thumbnail | null {
  const {currentData: uri} = imageApi.useGetImageDataUriQuery(thumbnailUrl ?? skipToken);
  const [thumbnail, setThumbnail] = useState<Thumbnail | null>(null);
  if (uri && thumbnailAt && thumbnailAt !== thumbnail?.capturedAt) {
    setThumbnail({uri, capturedAt: thumbnailAt});
  }
  return thumbnail;
}
