import { Platform } from 'react-native';

function build(extra, isDevelopment = true) {
  jest.resetModules();
  Object.assign(
    jest.requireMock('expo-constants').default.expoConfig.extra,
    extra
  );
  globalThis.__DEV__ = isDevelopment;
}

afterEach(() => {
  globalThis.__DEV__ = true;
});

test('only a development build may call a backend without HTTPS', () => {
  build({ apiUrl: 'http://localhost:4000/api' });
  expect(jest.requireActual('./apiUrl').apiUrl).toBe(
    'http://localhost:4000/api'
  );

  build({ apiUrl: 'https://field.example.com/api' }, false);
  expect(jest.requireActual('./apiUrl').apiUrl).toBe(
    'https://field.example.com/api'
  );

  build({ apiUrl: 'http://localhost:4000/api' }, false);
  expect(() => jest.requireActual('./apiUrl')).toThrow('PSF_API_URL');
});

test("one platform's Maps key does not count for the other", () => {
  const isAndroid = Platform.OS === 'android';
  build({ hasMapsKey: { android: true, ios: false } });
  expect(jest.requireActual('./buildSettings').buildSettings.hasMapsKey).toBe(
    isAndroid
  );
});
