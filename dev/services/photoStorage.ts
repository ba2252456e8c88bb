import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {v4 as generateUuid} from 'uuid';

import type {PhotoStorage} from '../../src/services/PhotoStorage';

/** Keeps each photo's data URI in IndexedDB, so that it survives a reload. */
export function createPhotoStorage(): PhotoStorage {
  const dataUris = createAsyncStorage('lintel-photos');

  async function getPhotoUri(fileName: string): Promise<string> {
    const uri = await dataUris.getItem(fileName);
    if (uri === null) {
      throw new Error(`No photo has fileName '${fileName}'.`);
    }
    return uri;
  }

  return {
    async savePhoto(uri) {
      const fileName = `${generateUuid()}.jpg`;
      await dataUris.setItem(fileName, uri);
      return fileName;
    },
    getPhotoUri,
    async readPhoto(fileName) {
      const response = await fetch(await getPhotoUri(fileName));
      return response.arrayBuffer();
    },
    deletePhoto: fileName => dataUris.removeItem(fileName),
  };
}
