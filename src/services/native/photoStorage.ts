import type {PhotoStorage} from '../PhotoStorage';

export function createPhotoStorage(): PhotoStorage {
  return {};
}
