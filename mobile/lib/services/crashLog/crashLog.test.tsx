// Runs Firebase's own JavaScript, and watches what reaches its native side.
const PRIVATE = [
  'sam@example.com',
  '29.7615',
  'Bearer tok_51x',
  'Woman in red refused',
  '    at Avery (house:10:01)',
];
const MESSAGE = PRIVATE.join('\n');

const settle = () => new Promise((resolve) => setTimeout(resolve));

function launch({ hasFirebase = true } = {}) {
  jest.resetModules();
  const sent = [];
  const record =
    (name) =>
    async (...args) =>
      void sent.push([name, ...args]);
  const nativeModules = {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      FIREBASE_RAW_JSON: '{}',
      addListener() {},
      removeListeners() {},
    },
    NativeRNFBTurboCrashlytics: {
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      logPromise: record('log'),
      setAttribute: record('attribute'),
      setUserId: record('user'),
      recordErrorPromise: record('error'),
    },
  };
  const { TurboModuleRegistry } = jest.requireActual('react-native');
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation(
      (name) => (hasFirebase && nativeModules[name]) || get(name)
    );

  // React Native's own handler ends in a native crash that quotes the error.
  let handler = (error) => sent.push(['crash', error.message, error.stack]);
  globalThis.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  };
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  globalThis.__DEV__ = false;
  jest.requireMock('expo-constants').default.expoConfig.extra.hasFirebase =
    hasFirebase;

  return {
    crashLog: jest.requireActual('./crashLog').crashLog,
    sent,
    throwUncaught: (error) => handler(error, true),
    rejectUnhandled: (reason) =>
      enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, reason),
  };
}

afterEach(() => {
  globalThis.__DEV__ = true;
});

const WAYS_IN = {
  reported: (app, error) => app.crashLog.reportError(error),
  uncaught: (app, error) => app.throwUncaught(error),
  'an unhandled rejection': (app, error) => app.rejectUnhandled(error),
};
const THROWN = [
  new TypeError(MESSAGE),
  new Error('wrapped', { cause: new Error(MESSAGE) }),
  Object.assign(new Error('x'), { name: PRIVATE[0], config: MESSAGE }),
  MESSAGE,
  { notes: MESSAGE, toString: () => MESSAGE },
  null,
];

test.each(Object.keys(WAYS_IN))(
  'nothing private leaves when it is %s',
  async (way) => {
    const app = launch();
    for (const thrown of THROWN) WAYS_IN[way](app, thrown);
    await settle();

    expect(app.sent.filter(([name]) => name === 'error')).toHaveLength(
      THROWN.length
    );
    const everything = JSON.stringify(app.sent);
    for (const text of PRIVATE) expect(everything).not.toContain(text.trim());
  }
);

test('a crash keeps its class and its Hermes frames, and still ends the app', async () => {
  const app = launch();
  const error = new RangeError(PRIVATE[1]);
  error.stack = [
    `RangeError: ${PRIVATE[1]}`,
    '    at saveAttempt (address at index.android.bundle:1:8841)',
    '    at ?anon_0_ (address at index.android.bundle:1:920)',
  ].join('\n');
  await app.throwUncaught(error);

  const [, report] = app.sent.find(([name]) => name === 'error');
  expect(report.message).toBe('RangeError');
  expect(report.frames.map(({ line, col }) => [line, col])).toEqual([
    [1, 8841],
    [1, 920],
  ]);
  expect(app.sent.at(-1).slice(0, 2)).toEqual(['crash', 'RangeError']);
});

test('a failed upload is a non-fatal report of its step, cause and status', async () => {
  const { crashLog, sent } = launch();
  crashLog.reportUploadFailure({
    step: 'photo',
    cause: 'refused',
    status: 413,
  });
  crashLog.reportUploadFailure({
    step: 'attempt',
    cause: MESSAGE,
    status: null,
  });
  await settle();

  expect(sent.map(([name, { message }]) => [name, message])).toEqual([
    ['error', 'Upload failed: photo, refused, 413'],
    ['error', 'Upload failed: attempt, other, no reply'],
  ]);
});

test('the user id is set at sign-in and cleared at sign-out', () => {
  const { crashLog, sent } = launch();
  crashLog.identify('0b8f');
  crashLog.identify(null);
  expect(sent).toEqual([
    ['user', '0b8f'],
    ['user', ''],
  ]);
});

test('a build without Firebase never reaches for it', async () => {
  const { crashLog, sent } = launch({ hasFirebase: false });
  crashLog.identify('0b8f');
  crashLog.reportError(new Error('x'));
  await settle();
  expect(sent).toEqual([]);
});
