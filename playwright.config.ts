import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { AT_THE_DOOR } from './e2e/support/places';

const DISABLED_FEATURES = [
  // Each new window would load its address bar as two web pages.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // On a busy machine, a timer would wait long for the frame after a click.
  'DeferRendererTasksAfterInput',
  // Chromium reads only the last list, so this repeats Playwright's own.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // A test, with its browser and its backend, keeps about one core busy.
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  // Longer than the app's own waits: 10 s for a list, and 30 s for a GPS fix.
  expect: { timeout: 40_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    geolocation: AT_THE_DOOR,
    permissions: ['geolocation', 'camera'],
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
    // The full browser: the headless shell has no camera permission.
    channel: 'chromium',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--disable-features=${DISABLED_FEATURES}`,
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
