import type {APIRequestContext} from '@playwright/test';

import type {TestSite} from './fixtures';

interface IntercomFields {
  name?: string;
  accessPointId?: string;
  cameraId?: string;
  hasDisplay?: boolean;
}

interface IntercomState {
  state: 'disconnected' | 'idle' | 'ringing' | 'active';
  receivedAudioFrameCount: number;
  receivedVideoFrameCount: number;
}

/** Drives one simulated intercom. */
export class Intercom {
  constructor(
    private readonly simulator: APIRequestContext,
    private readonly id: string,
  ) {}

  async ring() {
    await this.simulator.post(`/intercoms/${this.id}/ring`);
  }

  /** Cancels a ringing call, or hangs up an answered one. */
  async cancel() {
    await this.simulator.post(`/intercoms/${this.id}/cancel`);
  }

  async getState(): Promise<IntercomState> {
    return (await this.simulator.get(`/intercoms/${this.id}`)).json();
  }
}

export async function createIntercom(
  simulator: APIRequestContext,
  site: TestSite,
  fields: IntercomFields = {},
): Promise<Intercom> {
  const data = {siteId: site.id, name: 'Main entrance', ...fields};
  const {id} = await (await simulator.post('/intercoms/', {data})).json();
  return new Intercom(simulator, id);
}
