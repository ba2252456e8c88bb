import type {APIRequestContext} from '@playwright/test';

import {test as base} from './fixtures';

/** Scripts one door of the controller simulator. */
class SimulatedDoor {
  constructor(
    private readonly simulator: APIRequestContext,
    readonly id: string,
  ) {}

  async setMode(mode: 'ok' | 'refuse' | 'hang' | 'offline') {
    await this.simulator.post(`/controllers/${this.id}/mode`, {data: {mode}});
  }

  async sendEvent(kind: 'denied' | 'forced') {
    await this.simulator.post(`/controllers/${this.id}/events`, {data: {kind}});
  }

  async getOpenCount(): Promise<number> {
    return (await (await this.simulator.get(`/controllers/${this.id}`)).json()).openCount;
  }
}

/** Adds `door`, which is named "Pool gate". */
export const test = base.extend<{door: SimulatedDoor}>({
  async door({simulator, site}, provide) {
    const data = {siteId: site.id, name: 'Pool gate'};
    const {id} = await (await simulator.post('/controllers/', {data})).json();
    await provide(new SimulatedDoor(simulator, id));
  },
});
