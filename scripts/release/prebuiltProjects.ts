// Generates the Android and iOS projects as EAS would. Prebuild only writes text
// and pictures, so this needs neither platform's SDK.
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll } from 'vitest';

import { EXPO_ENV, fromRoot, toolPath } from '../lib/run.mjs';

const SOURCES = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
  'react-native.config.js',
];
const RELEASE = {
  PSF_BUILD: 'production',
  PSF_API_URL: 'https://field.example.com',
  PSF_APP_ID: 'com.example.field',
};
const GOOGLE = {
  GOOGLE_SERVICES_JSON: './google-services.json',
  GOOGLE_SERVICE_INFO_PLIST: './GoogleService-Info.plist',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
};
const NO_GOOGLE = Object.fromEntries(
  Object.keys(GOOGLE).map((name) => [name, ''])
);

/** Call it inside `describe`, whose tests can then read the projects. */
export function prebuiltProjects(hasGoogle: boolean) {
  let folder;
  const read = (file) => readFileSync(path.join(folder, file), 'utf8');
  const tool = (name, args) =>
    execFileSync(process.execPath, [toolPath(name), ...args], {
      cwd: folder,
      encoding: 'utf8',
      maxBuffer: 50e6,
      env: {
        ...process.env,
        ...EXPO_ENV,
        ...RELEASE,
        ...(hasGoogle ? GOOGLE : NO_GOOGLE),
      },
    });
  const linked = (platform) =>
    ['resolve', 'react-native-config'].map((command) =>
      JSON.parse(
        tool('expo-modules-autolinking', [
          command,
          '--json',
          '--platform',
          platform,
        ])
      )
    );

  beforeAll(() => {
    // A copy, because prebuild rewrites package.json. It stays inside the
    // checkout to find node_modules.
    mkdirSync(fromRoot('.cache'), { recursive: true });
    folder = mkdtempSync(fromRoot('.cache', 'prebuild-'));
    for (const name of SOURCES) {
      cpSync(fromRoot('mobile', name), path.join(folder, name), {
        recursive: true,
      });
    }
    writeFileSync(path.join(folder, GOOGLE.GOOGLE_SERVICES_JSON), '{}');
    writeFileSync(
      path.join(folder, GOOGLE.GOOGLE_SERVICE_INFO_PLIST),
      '<plist version="1.0"><dict></dict></plist>'
    );
    tool('expo', ['prebuild', '--no-install']);
  });

  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  return { read, tool, linked };
}
