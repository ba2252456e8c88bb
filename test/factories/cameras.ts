import type {Camera} from '../../src/api/generated';
import {generateId, NOW} from '.';

export function buildCamera(fields: Partial<Camera> = {}): Camera {
  return {
    id: generateId('camera'),
    siteId: 'site',
    name: 'Lobby',
    active: true,
    online: true,
    streamUrl: 'https://cameras.test/lobby.m3u8',
    streamUrlExpiresAt: null,
    thumbnailUrl: null,
    thumbnailAt: null,
    updatedAt: NOW,
    ...fields,
  };
}
