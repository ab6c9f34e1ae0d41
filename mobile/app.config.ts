import type { ExpoConfig } from 'expo/config';

import type { BuildExtra } from './lib/services/config/buildSettings';
import { apiUrl, firebaseFiles, setting } from './plugins/buildEnvironment';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const FOREST = '#064E3B';

const appId = setting('PSF_APP_ID') ?? 'com.processserverfield.app';
const firebase = firebaseFiles();
const androidGoogleMapsApiKey = setting('GOOGLE_MAPS_ANDROID_KEY');
const iosGoogleMapsApiKey = setting('GOOGLE_MAPS_IOS_KEY');

const extra: BuildExtra = {
  apiUrl: apiUrl(),
  hasFirebase: firebase !== null,
  hasMapsKey: {
    android: Boolean(androidGoogleMapsApiKey),
    ios: Boolean(iosGoogleMapsApiKey),
  },
};

// `false` takes out a permission that the plugin would otherwise ask for.
const permissionPlugins: Plugins = [
  [
    'expo-camera',
    {
      cameraPermission:
        'The camera takes the photos that go into the record of a service attempt.',
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Your location is recorded with each service attempt, to show where it was made. It is read while an attempt is open, and once when you plan your day, to order the stops. That reading is neither stored nor sent.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      // Never asked for. The library links Core Motion regardless, and the App
      // Store refuses such a build unless it has this text.
      motionUsagePermission: 'This app does not read your motion or fitness.',
    },
  ],
  // Its backup rules also keep records out of Android's phone-to-phone copy,
  // which ignores `allowBackup`.
  ['expo-secure-store', { faceIDPermission: false }],
];

const firebasePlugins: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const iosBuildProperties = {
  // The iOS 27 SDK requires the scene lifecycle.
  enableSceneSupport: true,
  ...(firebase && {
    useFrameworks: 'static',
    forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
  }),
};

const config: ExpoConfig = {
  name: 'Process Server Field',
  slug: 'process-server-field',
  version: '1.7.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: firebase?.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    googleServicesFile: firebase?.android,
    adaptiveIcon: {
      backgroundColor: FOREST,
      foregroundImage: './assets/adaptiveIcon.png',
      monochromeImage: './assets/adaptiveIcon.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // WorkManager declares it, for a kind of work that the app has none of.
      'android.permission.FOREGROUND_SERVICE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Listed first so that it runs last: it removes lines that the others look for.
    ['expo-build-properties', { ios: iosBuildProperties }],
    ...permissionPlugins,
    ...(firebase ? firebasePlugins : []),
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: FOREST,
      },
    ],
    'expo-background-task',
    './plugins/withBackgroundLaunch',
    './plugins/withOutboxStorage',
  ],
  experiments: { reactCompiler: true },
  extra: { ...extra, eas: { projectId: setting('EAS_PROJECT_ID') } },
};

export default config;
