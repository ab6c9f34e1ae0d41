import { PASSWORD, SERVER, aJob } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('./app/App', () => () => null);

/** Saves an attempt with no signal, ends the app, and drives into coverage. */
async function pocketedPhone() {
  const job = aJob();
  const phone = await signedInPhone({ jobs: [job] });
  await phone.setOffline();
  const { id } = await phone.saveAttempt(job);
  phone.session.end();
  await phone.setOffline(false);
  return {
    device: phone.device,
    hasArrived: () => phone.backend.data.attempts.has(id),
  };
}

/** Loads the bundle on that phone's storage, and mounts no screen. */
function launch(device) {
  jest.resetModules();
  const { connectivity } = jest.requireActual(
    './lib/services/network/connectivity'
  );
  const thisDevice = { ...device, connectivity };
  jest.doMock('./lib/thisDevice', () => ({ thisDevice }));
  jest.requireActual('./index');

  const { defineTask } = jest.requireMock('expo-task-manager');
  const { addNetworkStateListener } = jest.requireMock('expo-network');
  const [[name, runTask]] = defineTask.mock.calls;
  return {
    name,
    runTask,
    emitNetworkState: addNetworkStateListener.mock.lastCall[0],
    runtime: () => jest.requireActual('./lib/runtime').getRuntime(thisDevice),
  };
}

it('asks the system to run the task every 15 minutes', async () => {
  const { name } = launch((await pocketedPhone()).device);
  const { registerTaskAsync } = jest.requireMock('expo-background-task');
  expect(registerTaskAsync.mock.calls).toEqual([
    [name, { minimumInterval: 15 }],
  ]);
});

it('sends a saved attempt from a launch with no screen, before the task ends', async () => {
  const { device, hasArrived } = await pocketedPhone();
  const { runTask } = launch(device);
  await settle();
  expect(hasArrived()).toBe(false);
  expect([await runTask(), hasArrived()]).toEqual([1, true]);
});

it('sends though the app slept through the return of the network', async () => {
  const { device, hasArrived } = await pocketedPhone();
  const { runTask, emitNetworkState, runtime } = launch(device);
  emitNetworkState({ type: 'NONE' });
  const { auth, started } = runtime();
  await started;
  await auth.continueSession();
  await auth.skipSync();
  expect([auth.state.get().phase, hasArrived()]).toEqual(['ready', false]);

  await runTask();
  expect(hasArrived()).toBe(true);
});

describe('after the secure store refused a background launch', () => {
  async function refusedLaunch() {
    const phone = await pocketedPhone();
    const refusal = jest
      .spyOn(phone.device.secrets, 'get')
      .mockRejectedValue(new Error('User interaction is not allowed.'));
    const app = launch(phone.device);
    await app.runTask();
    expect(phone.hasArrived()).toBe(false);
    refusal.mockRestore();
    return { ...phone, ...app };
  }

  it('sends at the next run', async () => {
    const { runTask, hasArrived } = await refusedLaunch();
    await runTask();
    expect(hasArrived()).toBe(true);
  });

  it('does not read back a session that the user has since ended', async () => {
    const { device, runtime } = await refusedLaunch();
    const { auth } = runtime();
    await auth.signIn({ email: SERVER.email, password: PASSWORD });
    jest.spyOn(device.secrets, 'remove').mockRejectedValue(new Error('Busy'));
    await auth.signOut();
    device.appActivity.setActive(true);
    await settle();
    expect(auth.state.get().continueAs).toBeNull();
  });

  it('offers Continue when the user opens that same process', async () => {
    const { device, runtime } = await refusedLaunch();
    device.appActivity.setActive(true);
    await settle();
    expect(runtime().auth.state.get().continueAs.id).toBe(SERVER.id);
  });
});
