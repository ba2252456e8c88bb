/** The tests use their own ports and database, so they pass while `npm run dev` runs. */
const basePort = Number(process.env.E2E_BASE_PORT ?? 18000);

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///lintel_dev');
databaseUrl.pathname += '_e2e';

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  SERVER_PORT: String(basePort),
  PREVIEW_PORT: String(basePort + 82),
  SIMULATOR_PORT: String(basePort + 90),
  PREVIEW_BUNDLE: 'release',
};

export const SERVER_URL = `http://127.0.0.1:${SERVER_ENVIRONMENT.SERVER_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${SERVER_ENVIRONMENT.PREVIEW_PORT}`;
export const SIMULATOR_URL = `http://127.0.0.1:${SERVER_ENVIRONMENT.SIMULATOR_PORT}`;
