// Reads the Android and iOS projects that a release build would compile.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';

import { fromRoot } from '../lib/run.mjs';
import { prebuiltProjects } from './prebuiltProjects';

const IOS = 'ios/ProcessServerField';

const matches = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, found]) => found);

describe.each([
  ['without', false],
  ['with', true],
])('%s Firebase and Maps', (_, hasGoogle) => {
  const { read, tool, linked } = prebuiltProjects(hasGoogle);
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const plist = () => read(`${IOS}/Info.plist`);

  test('the app is told its backend and what it was built with', () => {
    const { extra } = JSON.parse(
      tool('expo', ['config', '--type', 'public', '--json'])
    );
    expect(extra).toMatchObject({
      apiUrl: 'https://field.example.com/api',
      hasFirebase: hasGoogle,
      hasMapsKey: { android: hasGoogle, ios: hasGoogle },
    });
  });

  test('Android asks only for the camera and foreground location', () => {
    // Gradle merges in each library's manifest, less what ours removes. Those
    // that it fetches from Maven, such as WorkManager's, cannot be read here.
    const [{ modules }, { dependencies }] = linked('android');
    const libraries = [
      ...modules.flatMap(({ projects }) => projects),
      ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    ]
      .map(({ sourceDir }) =>
        path.join(sourceDir, 'src/main/AndroidManifest.xml')
      )
      .filter(existsSync)
      .map((file) => readFileSync(file, 'utf8'));
    const removed = matches(
      manifest(),
      /permission\.(\w+)"[^>]*tools:node="remove"/g
    );
    const asked = matches(
      [manifest(), ...libraries].join(),
      /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g
    ).filter((name) => !removed.includes(name));

    expect(libraries.length).toBeGreaterThan(10);
    expect(new Set(asked)).toEqual(
      new Set([
        'CAMERA',
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        // Android grants the rest at install, without asking.
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'INTERNET',
        'VIBRATE',
      ])
    );
  });

  test('iOS explains the camera and while-in-use location', () => {
    expect(matches(plist(), /<key>NS(\w+)UsageDescription/g).sort()).toEqual([
      'Camera',
      // The development client's; its build phase strips it from a release.
      'LocalNetwork',
      'LocationWhenInUse',
      // Needed by the App Store, and never asked for.
      'Motion',
    ]);
    expect(plist()).toMatch(
      /WhenInUseUsageDescription<\/key>\s*<string>[^<]*attempt[^<]*plan your day[^<]*neither stored nor sent/
    );
    expect(plist()).not.toMatch(/Allow \$\(PRODUCT_NAME\)/);
  });

  test('iOS runs the upload task in the background, and nothing else', () => {
    const listed = (key) =>
      matches(
        matches(
          plist(),
          new RegExp(`<key>${key}</key>([^]*?)</array>`, 'g')
        ).join(),
        /<string>(.*)<\/string>/g
      );
    expect(listed('UIBackgroundModes')).toEqual(['processing']);
    expect(listed('BGTaskSchedulerPermittedIdentifiers')).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('iOS loads the bundle with no scene, and can read files while locked', () => {
    expect(read(`${IOS}/AppDelegate.swift`)).toMatch(
      /reactNativeFactory = factory[^]*connectedScenes.isEmpty[^]*initializeReactHost\(/
    );
    // `default()` is nil in a release build, and this argument may not be.
    expect(read(`${IOS}/AppDelegate.swift`)).toContain(
      'devMenuConfiguration: RCTDevMenuConfiguration())'
    );
    // Nothing here compiles that call, so it is held against its declaration.
    expect(
      readFileSync(
        fromRoot(
          'node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h'
        ),
        'utf8'
      )
    ).toMatch(
      /initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:.*;/
    );
    expect(read(`${IOS}/ProcessServerField.entitlements`)).not.toContain(
      'default-data-protection'
    );
  });

  test('both platforms link the task, which needs no foreground service', () => {
    for (const platform of ['android', 'ios']) {
      expect(linked(platform)[0].modules.map((it) => it.packageName)).toEqual(
        expect.arrayContaining(['expo-background-task', 'expo-task-manager'])
      );
    }
    expect(manifest()).toMatch(/FOREGROUND_SERVICE"[^>]*tools:node="remove"/);
  });

  test('iOS shows the app from a scene, and only there', () => {
    expect(plist()).toMatch(
      /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/
    );
    const appDelegate = read(`${IOS}/AppDelegate.swift`);
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toMatch(/startReactNative|UIWindow\(frame/);
  });

  test('neither platform allows plain HTTP', () => {
    expect(manifest()).not.toContain('usesCleartextTraffic');
    expect(plist()).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test('records stay out of backups, and have room', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('@xml/secure_store_data_extraction_rules');
    expect(read('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=1024$/m
    );
    expect(read(`${IOS}/AppDelegate.swift`)).toMatch(
      /didFinishLaunching[^]*isExcludedFromBackup = true[^]*reactNativeFactory = factory/
    );
  });

  test('the app has its own id, icon and orientation', () => {
    expect(read('android/app/build.gradle')).toContain(
      "applicationId 'com.example.field'"
    );
    expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain(
      'com.example.field'
    );
    expect(manifest()).toContain('android:screenOrientation="portrait"');
    expect(read('android/app/src/main/res/values/colors.xml')).toContain(
      '"iconBackground">#064E3B'
    );
  });

  test('Firebase is linked and started only when it has its files', () => {
    const isLinked = (platform) =>
      '@react-native-firebase/crashlytics' in linked(platform)[1].dependencies;
    expect([
      isLinked('android'),
      isLinked('ios'),
      read('android/app/build.gradle').includes(
        'com.google.firebase.crashlytics'
      ),
      read(`${IOS}/AppDelegate.swift`).includes('FirebaseApp.configure()'),
      read('ios/Podfile').includes('$RNFirebaseDisableSPM = true'),
      read('ios/Podfile.properties.json').includes('"static"'),
    ]).toEqual(Array(6).fill(hasGoogle));
  });

  test('each platform gets its own Maps key, or none', () => {
    expect([
      manifest().includes('geo.API_KEY" android:value="android-key"'),
      read(`${IOS}/AppDelegate.swift`).includes('provideAPIKey("ios-key")'),
      read('ios/Podfile').includes('react-native-maps/Google'),
    ]).toEqual(Array(3).fill(hasGoogle));
  });
});
