import {Dirs, FileSystem} from 'react-native-file-access';
import {v4 as generateUuid} from 'uuid';

import type {PhotoStorage} from '../PhotoStorage';

// Hermes provides atob, but React Native's type definitions omit it.
declare function atob(base64: string): string;

export function createPhotoStorage(): PhotoStorage {
  const directory = `${Dirs.DocumentDir}/queued-photos`;

  function getPath(fileName: string): string {
    return `${directory}/${fileName}`;
  }

  return {
    async savePhoto(uri) {
      if (!(await FileSystem.exists(directory))) {
        await FileSystem.mkdir(directory);
      }
      const fileName = `${generateUuid()}.jpg`;
      await FileSystem.mv(uri.replace(/^file:\/\//, ''), getPath(fileName));
      return fileName;
    },
    getPhotoUri: async fileName => `file://${getPath(fileName)}`,
    async readPhoto(fileName) {
      const base64 = await FileSystem.readFile(getPath(fileName), 'base64');
      return Uint8Array.from(atob(base64), character => character.charCodeAt(0)).buffer;
    },
    async deletePhoto(fileName) {
      if (await FileSystem.exists(getPath(fileName))) {
        await FileSystem.unlink(getPath(fileName));
      }
    },
  };
}
