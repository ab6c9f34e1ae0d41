import { unzipSync } from 'fflate';

import { PROFILE } from '../backend/testing/proofInputs';
import { readPdf } from '../backend/testing/readPdf';
import {
  button,
  cachedPaths,
  choice,
  expect,
  expectAccessible,
  field,
  interceptNext,
  leaveAndReturn,
  loseReply,
  openJob,
  receivedAttempt,
  recordAttempt,
  signIn,
  test,
  visibleText,
  waitForOfflineShell,
} from './support';
import { choose, dialog, fill, row } from './support/officeSteps';
import {
  addProvableJob,
  changeJob,
  countTaps,
  download,
  drawWithFinger,
  drawWithMouse,
  expectFirstPage,
  expectSigned,
  signaturePad,
  storedText,
  versionsOf,
} from './support/proofs';

async function serve(page, server, job) {
  await signIn(page, server);
  await openJob(page, job);
  await recordAttempt(page, ['Served personally']);
  await expect(button(page, 'Sign proof')).toBeVisible();
}

test('an offline service becomes a signed proof, and after a correction an amended one', async ({
  page,
  context,
  office,
  server,
}) => {
  const job = await addProvableJob(office, server, {
    profile: { address: null },
  });
  await signIn(page, server);
  await waitForOfflineShell(page);
  await openJob(page, job);
  await context.setOffline(true);
  await recordAttempt(page, ['Served personally']);
  await expect(button(page, 'Sign proof')).toHaveCount(0);
  await context.setOffline(false);

  await button(page, 'Sign proof').click();
  await expect(visibleText(page, 'Incomplete')).toBeVisible();
  await expect(button(page, 'Sign')).toHaveCount(0);
  await row(page, 'Add your address').click();
  await fill(page, { Address: PROFILE.address });
  await button(page, 'Save').click();
  await expect(visibleText(page, 'Ready to sign')).toBeVisible();
  await button(page, 'Back').click();

  const taps = await countTaps(page);
  await button(page, 'Sign proof').click();
  await expectFirstPage(page);
  await expectAccessible(page);
  await button(page, 'Sign').click();
  await expect(visibleText(page, /under penalty of perjury/)).toBeVisible();
  await drawWithFinger(page);
  await expectAccessible(page);
  await button(page, 'Confirm and sign').click();
  await expectSigned(page);
  expect(await taps()).toBe(4);

  const first = await download(page, 'Download');
  const firstText = await readPdf(first.bytes);
  expect(first.name).toMatch(/^cv-1001-jordan-avery-.*\.pdf$/);
  expect(firstText).toContain(`my address is ${PROFILE.address}`);
  expect(firstText).toContain('Executed in Harris County, State of Texas');
  expect(firstText).toContain('Exhibit 1');
  expect(firstText).not.toMatch(/DRAFT|Amended/i);

  await button(page, 'Back').click();
  await expect(button(page, 'Sign proof')).toHaveCount(0);
  await row(page, 'Served personally').click();
  await button(page, 'Correct').click();
  await field(page, 'Notes').fill('She took them at the gate');
  await field(page, 'Reason for the correction').fill('Left out');
  await button(page, 'Save correction').click();
  await expect(visibleText(page, 'As first recorded')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Sign proof').click();
  await expect(visibleText(page, /^An attempt was corrected/)).toBeVisible();
  await choice(page, 'Read as text').click();
  await expect(visibleText(page, /She took them at the gate/)).toBeVisible();
  await button(page, 'Sign amended proof').click();
  await expect(button(page, 'Clear')).toHaveCount(0);
  await choose(page, 'County', 'Fort Bend County', 'fort b');
  await drawWithMouse(page);
  await button(page, 'Confirm and sign').click();
  await expectSigned(page);
  const amended = await readPdf((await download(page, 'Download')).bytes);
  expect(amended).toMatch(/Amended/i);
  expect(amended).toContain('She took them at the gate');
  expect(amended).toContain('Executed in Fort Bend County');

  await row(page, 'Superseded').click();
  await expectFirstPage(page);
  expect((await download(page, 'Download')).bytes).toEqual(first.bytes);
  expect(await versionsOf(office, job)).toHaveLength(2);

  const stored = await storedText(page);
  expect(stored).toContain(job.caseNumber);
  expect(stored).not.toMatch(/perjury|Pecan Ln|PSC-14402|1988-04-17|strokes/);
  // How a PDF and a page's JPEG begin.
  expect(stored).not.toMatch(/%PDF|\xff\xd8\xff/);
  const cached = await cachedPaths(page);
  expect(cached).toContain('/index.html');
  expect(cached.filter((path) => path.startsWith('/api'))).toEqual([]);
});

test('a proof is signed once, and only as it was read', async ({
  page,
  context,
  office,
  server,
}) => {
  const job = await addProvableJob(office, server);
  await serve(page, server, job);
  await context.setOffline(true);
  await button(page, 'Sign proof').click();
  await expect(visibleText(page, 'A proof needs a connection')).toBeVisible();
  await context.setOffline(false);
  await expect(button(page, 'Sign')).toBeVisible();

  await changeJob(office, job, { plaintiff: 'Bayou Savings' });
  await leaveAndReturn(page);
  await expect(visibleText(page, 'This proof has changed')).toBeVisible();
  await expect(button(page, 'Sign')).toHaveCount(0);
  await button(page, 'Read it again').click();
  await button(page, 'Sign').click();

  await signaturePad(page).click();
  await button(page, 'Confirm and sign').click();
  await expect(visibleText(page, 'Draw your whole signature')).toBeVisible();
  await button(page, 'Clear').click();
  await drawWithFinger(page);
  await button(page, 'Back').click();
  await expect(dialog(page)).toContainText('Discard your signature?');
  await button(page, 'Keep editing').click();
  await changeJob(office, job, { plaintiff: 'Bayou Savings Bank' });
  await button(page, 'Confirm and sign').click();
  await expect(dialog(page)).toContainText('so it was not signed');
  expect(await versionsOf(office, job)).toEqual([]);
  await button(page, 'Read it again').click();

  await button(page, 'Sign').click();
  await drawWithFinger(page);
  const ids = new Set();
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/proofs'))
      ids.add(request.postDataJSON().id);
  });
  await interceptNext(page, 'POST /jobs/*/proofs', (route) => route.abort());
  await button(page, 'Confirm and sign').click();
  await expect(visibleText(page, 'This may have gone through')).toBeVisible();
  await loseReply(page, 'POST /jobs/*/proofs');
  await button(page, 'Confirm and sign').dblclick();
  await expectSigned(page);

  const versions = await versionsOf(office, job);
  expect(versions.map(({ id }) => id)).toEqual([...ids]);
  expect(versions).toHaveLength(1);
  expect(await readPdf(await office.download(versions[0].pdfUrl))).toMatch(
    /Bayou Savings Bank/i
  );
  await page.goForward();
  await expectAccessible(page);
  await expect(signaturePad(page)).toHaveCount(0);

  await button(page, 'More').click();
  await row(page, 'Amend this proof').click();
  await button(page, 'Sign amended proof').click();
  await drawWithFinger(page);
  const proofs = `/jobs/${job.id}/proofs`;
  const { draft } = await office.get(`${proofs}/${server.id}/service`);
  await office.post(`${proofs}/on-paper`, {
    ...{ kind: 'service', userId: server.id },
    contentHash: draft.contentHash,
  });
  await button(page, 'Confirm and sign').click();
  await expect(visibleText(page, 'It had already been signed')).toBeVisible();
  await expect(visibleText(page, 'Signed on paper')).toBeVisible();
});

test('the office completes a proof, records it on paper and downloads the evidence', async ({
  page,
  office,
  server,
  newDevice,
}) => {
  const job = await addProvableJob(office, server, { job: { court: '' } });
  await serve(page, server, job);
  await button(page, 'Sign proof').click();
  await expect(visibleText(page, /^Only the office can do this/)).toBeVisible();
  await expect(row(page, 'Add the court')).toHaveCount(0);

  const desk = await newDevice({ viewport: { width: 1440, height: 900 } });
  await changeJob(office, job, {
    documents: ['Citation', 'Amended Petition'],
    receivedAt: null,
  });
  await desk.goto(`/jobs/${job.id}/proofs`);
  await signIn(desk, office.coordinator);
  await row(desk, 'For Sam Ortega to sign').click();
  await row(desk, 'Add when the papers were received').click();
  await expect(field(desk, 'Papers received')).toBeFocused();
  await expect(field(desk, 'Papers received')).toBeInViewport();
  await fill(desk, { 'Papers received': '2020-01-02T09:00' });
  await button(desk, 'Save').click();
  await row(desk, 'Add the court').click();
  await expect(field(desk, 'Court')).toBeFocused();
  await expect(field(desk, 'Court')).toBeInViewport();
  await fill(desk, { Court: 'County Civil Court at Law No. 2' });
  await button(desk, 'Save').click();
  await expect(visibleText(desk, 'Ready to sign')).toBeVisible();
  await expect(visibleText(desk, /^Only Sam Ortega can sign/)).toBeVisible();

  await button(desk, 'Use the office’s version').click();
  await field(desk, 'Reason for the correction').fill('Mistyped at intake');
  await button(desk, 'Save correction').click();
  await button(desk, 'Read it again').click();
  await button(desk, 'More').click();
  const unsigned = await download(desk, /^Print an unsigned copy/);
  const printed = await readPdf(unsigned.bytes);
  expect(printed).toContain('Amended Petition');
  await row(desk, 'Mark as signed on paper').click();
  const [reference] = printed.match(/Ref\. \w{6}/);
  await expect(desk.getByText(`says “${reference}”`)).toBeVisible();
  await button(desk, 'Mark as signed').click();
  await expect(visibleText(desk, 'Signed on paper')).toBeVisible();
  await expect(desk.getByText(/Recorded by .*M C[SD]T/).last()).toBeVisible();

  await button(desk, 'Back').click();
  await expect(row(desk, 'Signed on paper by Sam Ortega')).toBeVisible();
  await expectAccessible(desk);
  const { bytes } = await download(desk, 'Download evidence');
  const names = Object.keys(unzipSync(bytes));
  expect(names.filter((name) => name.endsWith('.pdf'))).toHaveLength(1);

  const attempt = await receivedAttempt(office, job);
  await office.post(`/attempts/${attempt.id}/amendments`, {
    kind: 'void',
    reason: 'Wrong house',
  });
  await leaveAndReturn(page);
  await expect(visibleText(page, 'This proof is withdrawn')).toBeVisible();
  await expect(button(page, /^Sign/)).toHaveCount(0);
});
