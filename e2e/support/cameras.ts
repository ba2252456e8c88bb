import type {APIRequestContext} from '@playwright/test';

import type {TestSite} from './fixtures';

/** Creates a simulated camera and returns its id. */
export async function createCamera(
  simulator: APIRequestContext,
  site: TestSite,
  name: string,
): Promise<string> {
  const response = await simulator.post('/cameras/', {data: {siteId: site.id, name}});
  return (await response.json()).id;
}

export async function setCameraMode(
  simulator: APIRequestContext,
  cameraId: string,
  mode: 'live' | 'frozen' | 'offline',
) {
  await simulator.put(`/cameras/${cameraId}/mode`, {data: {mode}});
}

/** Runs the server's periodic check, which sets `online`. */
export async function checkCamera(simulator: APIRequestContext, cameraId: string) {
  await simulator.post(`/cameras/${cameraId}/check`);
}
