import '@/translation';

import { Text } from 'react-native';

import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { RuntimeProvider } from '@/contexts/RuntimeContext';
import { OTHER_SERVER, SERVER, aJob, anAwaitedProof } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

import JobDetailScreen from './JobDetailScreen';

// Real ones would outlive the tests, as the query cache's clean-up does.
jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
});
afterAll(() => jest.useRealTimers());

const Stack = createNativeStackNavigator();
const ProofScreen = () => <Text>The proof</Text>;
const ATTEMPTED = { hasAttempts: true, attemptCount: 1 };
let phone, navigation;

const button = (name) => screen.queryByRole('button', { name });
const step = (action) => act(() => Promise.resolve(action()).then(settle));

async function officeAwaits(job, ...changes) {
  const proofs = changes.map((change) => anAwaitedProof(job, change));
  phone.backend.data.awaitedProofs.set(SERVER.id, proofs);
  await step(phone.session.synchronizer.refreshJobs);
}

async function openJob(job) {
  phone = await signedInPhone({ jobs: [job] });
  navigation = createNavigationContainerRef();
  const routes = [{ name: 'JobDetail', params: { jobId: job.id } }];
  render(
    <RuntimeProvider runtime={phone.runtime}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="JobDetail"
            component={JobDetailScreen}
          />
          <Stack.Screen
            name="Proof"
            component={ProofScreen}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </RuntimeProvider>
  );
  await act(settle);
  return job;
}

async function expectToOpen(name, job, kind) {
  await step(() => fireEvent.press(button(name)));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Proof',
    params: { jobId: job.id, userId: SERVER.id, kind },
  });
}

it('offers Sign proof only once the service has been sent, and then offline too', async () => {
  const job = await openJob(aJob());
  expect(button(/^Proofs/)).toBeNull();
  await step(() => phone.setOffline());
  await step(() => phone.saveAttempt(job, { outcome: 'posted' }));
  expect(screen.getByText(/sign the proof once your service/)).toBeTruthy();
  expect(button('Sign proof')).toBeNull();

  await step(() => phone.setOffline(false));
  await step(() => phone.setOffline());
  expect(screen.queryByText(/sign the proof once your service/)).toBeNull();
  await expectToOpen('Sign proof', job, 'service');
});

it('offers only the list of proofs for someone else’s service, and asks for none', async () => {
  await openJob(aJob({ ...ATTEMPTED, status: 'served' }));
  expect(button('Sign proof')).toBeNull();
  expect(button(/^Proofs/)).toBeTruthy();
  expect(phone.backend.requests).toEqual([]);
});

it('opens the declaration of diligence of a job closed as non-served', async () => {
  const job = await openJob(aJob({ ...ATTEMPTED, status: 'nonserved' }));
  await officeAwaits(job, { kind: 'diligence' });
  await expectToOpen('Sign proof', job, 'diligence');
});

it('keeps New Attempt as the main action of an open job, and tells of an outdated declaration', async () => {
  const job = await openJob(aJob(ATTEMPTED));
  await officeAwaits(job, { kind: 'diligence', reason: 'outdated' });
  expect(button('Sign proof')).toBeNull();
  await expectToOpen(/^Your signed declaration is outdated/, job, 'diligence');
});

it('tells of a withdrawn proof, which leaves nothing to sign', async () => {
  const job = await openJob(aJob({ ...ATTEMPTED, status: 'served' }));
  await officeAwaits(job, { reason: 'withdrawn' });
  expect(button('Sign proof')).toBeNull();
  await expectToOpen(/^Your signed proof is withdrawn/, job, 'service');
});

it('still offers Sign proof when a reassigned job leaves the phone', async () => {
  const job = await openJob(aJob());
  phone.backend.data.putJob({ ...job, assignedUserId: OTHER_SERVER.id });
  await officeAwaits(job, {});
  expect(
    screen.getByText('This job is no longer assigned to you')
  ).toBeTruthy();
  await expectToOpen('Sign proof', job, 'service');
});
