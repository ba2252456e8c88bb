import type {CallMedia} from '../CallMedia';

export function createCallMedia(): CallMedia {
  return {};
}
