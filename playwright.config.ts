import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { AT_THE_DOOR } from './e2e/support/places';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    geolocation: AT_THE_DOOR,
    permissions: ['geolocation', 'camera'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // The full browser: the headless shell has no camera permission.
    channel: 'chromium',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
