import {expect, type APIRequestContext} from '@playwright/test';

/** Waits for the only message to `address`, and returns its links. */
export async function waitForMailLinks(
  simulator: APIRequestContext,
  address: string,
): Promise<string[]> {
  const listMessages = async () =>
    (await simulator.get('/inbox/messages', {params: {to: address}})).json();
  await expect.poll(listMessages, {timeout: 60_000}).toHaveLength(1);
  const [{links}] = await listMessages();
  return links;
}
