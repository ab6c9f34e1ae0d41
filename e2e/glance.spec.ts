import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { READY_MADE_WINDOWS } from '@psf/core';

import {
  button,
  expect,
  expectAccessible,
  jobCard,
  openJob,
  press,
  signIn,
  test,
  visibleText,
  waitForOfflineShell,
} from './support';
import { addAttempt } from './support/officeSteps';

/** What is left of 390 × 844 beside a phone's status bar and home bar. */
const SAFE_AREA = { width: 390, height: 844 - 47 - 34 };

const CASELOAD = [
  {
    recipientName: 'Dana Whitlock',
    addressLine: '1418 Larkspur Bend',
    hazard: 'Dog loose in the side yard',
  },
  {
    recipientName: 'José Ibarra-Núñez',
    addressLine: '15206 Heron Landing Drive, Apt 1204',
    isRush: true,
  },
  { recipientName: 'Colette Abernathy', hazard: 'Broken steps', isRush: true },
  { recipientName: 'Gulf Coast Roofing LLC' },
  { recipientName: 'Minh Tran' },
];

test('five whole jobs are in view on a phone, under a banner', async ({
  page,
  context,
  office,
  server,
}) => {
  const { morning, evening } = READY_MADE_WINDOWS;
  await office.addRule({
    diligence: { visits: 3, windows: [morning, evening] },
  });
  for (const [n, job] of CASELOAD.entries()) {
    await office.addJob(server, { ...job, caseNumber: `2026-CV-4821${n}` });
  }
  await page.setViewportSize(SAFE_AREA);
  await signIn(page, server);
  await waitForOfflineShell(page);
  await context.setOffline(true);
  await page.reload();
  await button(page, /^Continue as/).click();
  await button(page, 'Skip').click();

  await expect(button(page, /^Not synced/)).toBeInViewport({ ratio: 1 });
  for (const job of CASELOAD) {
    await expect(jobCard(page, job)).toBeInViewport({ ratio: 1 });
  }
  await expect(jobCard(page, CASELOAD[2])).toHaveText(
    new RegExp(
      [
        'Colette Abernathy',
        'Due Jun 1, 2099',
        '1001 Preston St.*Houston, TX 77002',
        'Hazard: Broken steps',
        '0 of 3 visits · needs morning \\+ evening',
        'Open.*Rush.*2026-CV-48212.*No attempts',
      ].join('.*')
    )
  );
  await expectAccessible(page);

  await page.setViewportSize({ width: 320, height: 568 });
  const street = visibleText(page, /Apt 1204,$/);
  const isCut = ({ scrollWidth, clientWidth, scrollHeight, clientHeight }) =>
    scrollWidth > clientWidth || scrollHeight > clientHeight;
  expect(await street.evaluate(isCut)).toBe(false);
});

/** An attempt by the coordinator, with photos of noise taken at its time. */
async function addAttemptWithPhotos({ office, backend }, job, count, change) {
  const { email, password } = office.coordinator;
  const { token } = await office.post('/auth/login', { email, password });
  const headers = { authorization: `Bearer ${token}` };
  const id = randomUUID();
  const photoIds = Array.from({ length: count }, () => randomUUID());
  const raw = { width: 6, height: 8, channels: 3 } as const;
  for (const photoId of photoIds) {
    const jpeg = await sharp(randomBytes(6 * 8 * 3), { raw })
      .jpeg()
      .toBuffer();
    const body = new FormData();
    body.append('id', photoId);
    body.append('attemptId', id);
    body.append('jobId', job.id);
    body.append('takenAt', change.attemptedAt);
    body.append('file', new Blob([jpeg], { type: 'image/jpeg' }), 'photo.jpg');
    await fetch(`${backend.url}/api/photos`, { method: 'POST', headers, body });
  }
  return addAttempt(office, job, { ...change, id, photoIds });
}

async function swipe(page, distance) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x) => ({ x, y: 300 })),
    });
  await touch('touchStart', 195);
  for (const part of [0.25, 0.5, 0.75, 1]) {
    await touch('touchMove', 195 + distance * part);
  }
  await touch('touchEnd');
}

test('Photo History groups photos by attempt, and steps through them all', async ({
  page,
  backend,
  office,
  server,
}) => {
  const job = await office.addJob(office.coordinator);
  const api = { office, backend };
  const slip = await addAttemptWithPhotos(api, job, 1, {
    attemptedAt: '2025-03-01T21:30:00.000-06:00',
    nonServiceReason: 'vacant',
  });
  await addAttemptWithPhotos(api, job, 2, {
    attemptedAt: '2025-03-04T08:05:00.000-06:00',
  });
  await office.call('PUT', `/jobs/${job.id}`, {
    ...job,
    assignedUserId: server.id,
  });
  await office.post(`/attempts/${slip.id}/amendments`, {
    kind: 'void',
    reason: 'The wrong house',
  });
  await signIn(page, server);
  await openJob(page, job);
  const paths = [];
  page.on('request', (request) => paths.push(request.url()));

  await button(page, 'Photo History').click();
  await expect(page.getByRole('main').last()).toContainText(
    /No answer.*Mar 4, 2025 at 8:05 AM CST.*Vacant.*Mar 1, 2025 at 9:30 PM CST.*Void/
  );
  await expectAccessible(page);

  const viewer = page.getByRole('dialog');
  await button(page, 'Photo 1').click();
  await expect(button(viewer, 'Previous')).toBeDisabled();
  await button(viewer, 'Next').click();
  await expect(viewer).toContainText(/Photo 2 of 3.*No answer/);
  await button(viewer, 'Next').click();
  await expect(viewer).toContainText(/Photo 3 of 3.*Vacant.*Void/);
  await expectAccessible(page);
  await press(page, 'ArrowRight', 'ArrowLeft');
  await expect(viewer).toContainText('Photo 2 of 3');
  await swipe(page, 120);
  await expect(viewer).toContainText('Photo 1 of 3');
  await swipe(page, -120);
  await expect(viewer).toContainText('Photo 2 of 3');
  expect(paths.filter((path) => path.includes('attempts'))).toEqual([]);
});
