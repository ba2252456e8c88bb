import type {PhotoStorage} from '../../src/services/PhotoStorage';
import {generateId} from '../factories';

/** A photo's content is the bytes of the URI that it was saved from. */
export class FakePhotoStorage implements PhotoStorage {
  readonly files = new Map<string, ArrayBuffer>();

  async savePhoto(uri: string) {
    const fileName = `${generateId('photo')}.jpg`;
    this.files.set(fileName, Uint8Array.from(Buffer.from(uri)).buffer);
    return fileName;
  }

  async getPhotoUri(fileName: string) {
    return `file:///documents/${fileName}`;
  }

  async readPhoto(fileName: string) {
    const content = this.files.get(fileName);
    if (!content) {
      throw new Error(`No photo has fileName '${fileName}'.`);
    }
    return content;
  }

  async deletePhoto(fileName: string) {
    this.files.delete(fileName);
  }
}
