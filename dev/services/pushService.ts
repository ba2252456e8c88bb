import type {PushService} from '../../src/services/PushService';

export function createPushService(): PushService {
  return {};
}
