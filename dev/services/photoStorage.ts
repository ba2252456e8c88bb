import type {PhotoStorage} from '../../src/services/PhotoStorage';

export function createPhotoStorage(): PhotoStorage {
  return {};
}
