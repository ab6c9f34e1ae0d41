const {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
} = require('expo/config-plugins');

// Expo starts React Native when a scene connects, and iOS need not connect one
// to run a background task. The wait leaves an ordinary launch to its scene,
// which knows the link that opened it. A development client has no bundle yet.
// A release build ignores the dev menu's configuration, and its `default()` is
// nil there, on which Swift would crash.
const START_WITHOUT_SCENE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 2) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration())
      }
    }
#endif`;

const withStartWithoutScene = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'background-launch',
      src: mod.modResults.contents,
      newSrc: START_WITHOUT_SCENE,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });

// expo-task-manager always adds this mode. The task uses only `processing`.
const withoutFetchMode = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== 'fetch'
    );
    return mod;
  });

module.exports = (config) => withoutFetchMode(withStartWithoutScene(config));
