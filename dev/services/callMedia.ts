import type {CallMedia} from '../../src/services/CallMedia';

export function createCallMedia(): CallMedia {
  return {};
}
