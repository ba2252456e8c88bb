import type {APIRequestContext} from '@playwright/test';

export async function listRows(api: APIRequestContext, path: string) {
  return (await (await api.get(path)).json()).results;
}
