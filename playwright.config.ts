import {execSync} from 'node:child_process';

import {defineConfig} from '@playwright/test';

import {
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
  SERVER_URL,
  SIMULATOR_URL,
} from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 600_000;

function findChromium(): string {
  const lookup = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execSync(lookup, {encoding: 'utf8'}).trim();
}

const servers = [
  {
    command: `npm run -s manage -- prepare_database --reset && npm run -s server -- daphne -v0 --port $SERVER_PORT config.asgi:application`,
    url: `${SERVER_URL}/health`,
  },
  {command: 'npm run -s dev:worker'},
  {command: 'npm run -s dev:simulators', port: Number(new URL(SIMULATOR_URL).port)},
  {
    command: 'npm run -s build:styles && npm run -s dev:preview',
    url: `${PREVIEW_URL}/dev/index.bundle?platform=web&dev=false`,
  },
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    // Differs from the test sites' zone, so a time shown in the phone's zone fails a test.
    timezoneId: 'Asia/Tokyo',
    permissions: ['camera', 'microphone'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        // Keeps WebRTC on the loopback interface.
        '--allow-loopback-in-peer-connection',
        '--disable-features=WebRtcHideLocalIpsWithMdns',
      ],
    },
  },
  webServer: servers.map(server => ({
    ...server,
    env: SERVER_ENVIRONMENT,
    timeout: STARTUP_TIMEOUT_MS,
  })),
});
