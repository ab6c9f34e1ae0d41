import { type Page, expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { CASE, COMPANY, PROFILE } from '../../backend/testing/proofInputs';
import { button, visibleText } from './locators';
import type { Account, Office } from './office';
import { storedValues } from './storage';

/** A job whose proof lacks nothing but what `profile` or `job` takes away. */
export async function addProvableJob(
  office: Office,
  server: Account,
  { profile = {}, job = {} } = {}
) {
  await office.call('PUT', '/company', COMPANY);
  await office.call('PUT', `/users/${server.id}`, {
    profile: { ...PROFILE, ...profile },
  });
  return office.addJob(server, { ...CASE, ...job });
}

export async function changeJob(office: Office, { id }, changes: object) {
  const job = await office.get(`/jobs/${id}`);
  return office.call('PUT', `/jobs/${id}`, { ...job, ...changes });
}

export const versionsOf = async (office: Office, job) =>
  (await office.get(`/jobs/${job.id}/proofs`)).items[0].versions;

export const signaturePad = (page: Page) =>
  page.getByRole('img', { name: 'Signature pad' });

/** One looping stroke across the pad, in the page's own coordinates. */
async function loops(page: Page) {
  await signaturePad(page).hover();
  const { x, y, width, height } = await signaturePad(page).boundingBox();
  return Array.from({ length: 36 }, (_, step) => ({
    x: x + width * (0.15 + step * 0.02 + 0.06 * Math.cos(step * 0.7)),
    y: y + height * (0.5 + 0.25 * Math.sin(step * 0.7)),
  }));
}

export async function drawWithFinger(page: Page) {
  const [first, ...rest] = await loops(page);
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', first);
  for (const spot of rest) await touch('touchMove', spot);
  await touch('touchEnd');
  await expect(button(page, 'Clear')).toBeVisible();
}

export async function drawWithMouse(page: Page) {
  const [first, ...rest] = await loops(page);
  await page.mouse.move(first.x, first.y);
  await page.mouse.down();
  for (const { x, y } of rest) await page.mouse.move(x, y);
  await page.mouse.up();
  await expect(button(page, 'Clear')).toBeVisible();
}

export const expectSigned = (page: Page) =>
  expect(visibleText(page, 'Signed, and at the office')).toBeVisible();

export const expectFirstPage = (page: Page) =>
  expect(page.getByRole('img', { name: /^Page 1 of/ })).not.toHaveJSProperty(
    'naturalWidth',
    0
  );

/** Resolves to a function that says how often the screen has been touched since. */
export async function countTaps(page: Page) {
  const taps = await page.evaluateHandle(() => {
    const seen = { count: 0 };
    addEventListener('pointerdown', () => (seen.count += 1), true);
    return seen;
  });
  return () => taps.evaluate(({ count }) => count);
}

/** Presses a button, and gives the file that the browser then saves. */
export async function download(page: Page, name: string | RegExp) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, name).click(),
  ]);
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}

/** All that the origin stores, with each byte of a file as one character. */
export async function storedText(page: Page) {
  const values = Object.values(await storedValues(page)).map((value) =>
    typeof value === 'string' ? value : Buffer.from(value).toString('latin1')
  );
  const others = await page.evaluate(() =>
    JSON.stringify([{ ...localStorage }, { ...sessionStorage }, history.state])
  );
  return [...values, others].join();
}
