import {
  button,
  choice,
  expect,
  field,
  openJob,
  receivedAttempt,
  recordAttempt,
  signIn,
  test,
  visibleText,
} from './support';
import { row } from './support/officeSteps';
import { addProvableJob, changeJob } from './support/proofs';

test('a server whose job was reassigned puts right all that stops the proof', async ({
  page,
  newDevice,
  office,
  server,
}) => {
  const job = await addProvableJob(office, server, {
    job: { jurisdiction: 'FL', documents: ['Citation 📄'] },
  });
  await signIn(page, server);
  await openJob(page, job);
  await recordAttempt(page, ['Substitute']);
  const attempt = await receivedAttempt(office, job);
  const answers = { livesHere: 'yes', toldContents: 'yes', age: '40' };
  await office.post(`/attempts/${attempt.id}/amendments`, {
    kind: 'correct',
    reason: 'By phone',
    changes: {
      personServed: 'Ana Ruiz',
      details: Object.entries(answers).map(([name, value]) => ({
        field: name,
        value,
      })),
    },
  });
  await changeJob(office, job, { assignedUserId: office.coordinator.id });

  const phone = await newDevice();
  async function save() {
    await field(phone, 'Reason for the correction').fill('For the proof');
    await button(phone, 'Save correction').click();
  }
  await signIn(phone, server);
  await button(phone, /^1 proof to sign/).click();

  await row(phone, 'the recipient’s usual home').click();
  await expect(visibleText(phone, 'Needed for the proof')).toBeInViewport();
  await phone
    .getByLabel('This is the recipient’s usual home')
    .getByText('Yes')
    .click();
  await save();

  await expect(visibleText(phone, /can be signed as it is/)).toBeVisible();
  await choice(phone, 'Read as text').click();
  await expect(visibleText(phone, /Citation \[emoji U\+1F4C4\]/)).toBeVisible();
  await expect
    .poll(async () => (await office.get(`/jobs/${job.id}/proofs`)).items)
    .toMatchObject([{ state: 'ready' }]);
});
