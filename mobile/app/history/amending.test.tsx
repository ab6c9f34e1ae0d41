import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { RootNavigator } from '@/app/RootNavigator';
import { RuntimeProvider } from '@/contexts/RuntimeContext';
import { aDraft, aJob, bodyOf } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

import '@/translation';

// Real ones would outlive the tests, as the query cache's clean-up does.
jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
});
afterAll(() => jest.useRealTimers());

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(settle);
}

it('corrects a wrong outcome from the synced attempt on Job Detail', async () => {
  const job = aJob();
  const phone = await signedInPhone({ jobs: [job] });
  const draft = aDraft(job, { outcome: 'posted' });
  await phone.userStore.outbox.save(draft, bodyOf(draft));
  await settle();
  render(
    <RuntimeProvider runtime={phone.runtime}>
      <RootNavigator />
    </RuntimeProvider>
  );
  await press(/^Served/, 'radio');
  await press(/Maria Alvarez/);
  await press(/Correct or void/);
  await press('Correct');
  await press('Non-service', 'radio');
  await press('Save correction');
  expect(screen.getByText('Choose a reason')).toBeTruthy();

  await press('No answer', 'radio');
  fireEvent.changeText(
    screen.getByLabelText('Reason for the correction'),
    'Wrong tap'
  );
  await press('Save correction');
  expect(await screen.findByText('As first recorded')).toBeTruthy();
  expect(phone.userStore.jobs.find(job.id).status).toBe('open');
});
