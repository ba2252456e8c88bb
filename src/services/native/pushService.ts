import type {PushService} from '../PushService';

export function createPushService(): PushService {
  return {};
}
