import { randomUUID } from 'node:crypto';

import {
  HARRIS_ADDRESS,
  button,
  choice,
  expect,
  expectAccessible,
  jobCard,
  leaveAndReturn,
  signIn,
  test,
  visibleText,
} from './support';
import { addProvableJob, changeJob } from './support/proofs';

const SERVICE = {
  outcome: 'personal',
  attemptedAt: '2025-03-01T18:30:00.000-06:00',
  createdAt: '2025-03-01T18:30:00.000-06:00',
  lat: HARRIS_ADDRESS.lat,
  lon: HARRIS_ADDRESS.lon,
  accuracyM: 8,
  notes: '',
  photoIds: [],
};

test('a server is told of each proof that awaits them, wherever its job is', async ({
  page,
  context,
  request,
  office,
  server,
}) => {
  const { email, password } = server;
  const login = await request.post('/api/auth/login', {
    data: { email, password },
  });
  const headers = { authorization: `Bearer ${(await login.json()).token}` };
  async function addServed(recipientName: string) {
    const job = await addProvableJob(office, server, {
      job: { recipientName },
    });
    const data = { ...SERVICE, id: randomUUID(), jobId: job.id };
    await expect(
      await request.post('/api/attempts', { headers, data })
    ).toBeOK();
    return job;
  }
  const reassigned = await addServed('Ada Kowalska');
  await changeJob(office, reassigned, {
    assignedUserId: (await office.addServer()).id,
  });
  const signed = await addServed('Tom Nguyen');
  const proofs = `/jobs/${signed.id}/proofs`;
  const [{ kind, contentHash }] = (await office.get(proofs)).items;
  await office.post(`${proofs}/on-paper`, {
    kind,
    contentHash,
    userId: server.id,
  });

  await signIn(page, server);
  await expect(button(page, '1 proof to sign')).toBeVisible();
  await changeJob(office, signed, { plaintiff: 'Bayou Savings Bank' });
  await leaveAndReturn(page);
  const row = button(page, /^2 proofs to sign.*1 that you signed is outdated/);
  await expect(row).toBeVisible();

  await context.setOffline(true);
  await row.click();
  await expect(button(page, /Proof of service/)).toHaveText([
    /^Tom Nguyen.*CV-1002.*Outdated/,
    /^Ada Kowalska.*CV-1001.*New/,
  ]);
  await expectAccessible(page);
  await jobCard(page, reassigned).click();
  await expect(visibleText(page, 'A proof needs a connection')).toBeVisible();
  await button(page, 'Back').click();
  await expect(visibleText(page, 'Proofs to sign')).toBeVisible();
  await button(page, 'Back').click();
  await context.setOffline(false);

  const asked: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/proofs')) asked.push(request.url());
  });
  await choice(page, 'Served').click();
  await expect(jobCard(page, signed)).toContainText('Proof outdated');
  await jobCard(page, signed).click();
  await expect(button(page, /^Your signed proof is outdated/)).toBeVisible();
  await expect(button(page, 'Sign proof')).toBeVisible();
  await expectAccessible(page);
  expect(asked).toEqual([]);

  await button(page, /^Timeline/).click();
  await expect(visibleText(page, /Signed in ink by Sam Ortega/)).toBeVisible();
  await button(page, /^Proof signed on paper/).click();
  await button(page, /^The signed proof is outdated/).click();
  await expect(visibleText(page, 'Earlier version')).toBeVisible();
});
