const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };

const settle = () => new Promise((resolve) => setTimeout(resolve));

function launch(firstAnswer) {
  jest.resetModules();
  const network = jest.requireMock('expo-network');
  const { AppState } = jest.requireActual('react-native');
  network.getNetworkStateAsync.mockImplementationOnce(firstAnswer);
  const { connectivity } = jest.requireActual('./connectivity');
  const listener = jest.fn();
  return {
    connectivity,
    listener,
    unsubscribe: connectivity.onChange(listener),
    emit: network.addNetworkStateListener.mock.lastCall[0],
    setAppState: AppState.addEventListener.mock.lastCall[1],
  };
}

test('is offline only once the phone says it has no network', async () => {
  const { connectivity, emit } = launch(async () => NONE);
  expect(connectivity.isOffline()).toBe(false);
  await settle();
  expect(connectivity.isOffline()).toBe(true);

  emit({ type: 'UNKNOWN', isConnected: false, isInternetReachable: false });
  expect(connectivity.isOffline()).toBe(false);
});

test('a failed question proves nothing', async () => {
  const { connectivity } = launch(() => Promise.reject(new Error('no')));
  await settle();
  expect(connectivity.isOffline()).toBe(false);
});

test('a late answer does not undo a newer event', async () => {
  const { connectivity, emit } = launch(async () => NONE);
  emit(WIFI);
  await settle();
  expect(connectivity.isOffline()).toBe(false);
});

test('tells listeners of each change, and of no repeat', () => {
  const { emit, listener, unsubscribe } = launch(() => new Promise(() => {}));
  emit(NONE);
  emit({ ...WIFI, isInternetReachable: false });
  emit(WIFI);
  emit(WIFI);
  unsubscribe();
  emit(NONE);
  expect(listener).toHaveBeenCalledTimes(3);
});

test('notices a network that came back while the app slept', async () => {
  const { connectivity, setAppState } = launch(async () => NONE);
  await settle();
  setAppState('active');
  await settle();
  expect(connectivity.isOffline()).toBe(false);
});
