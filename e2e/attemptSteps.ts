import type { Page } from '@playwright/test';

import { expect, signIn } from './support';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const choice = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const openJob = (page: Page, job) =>
  page.getByRole('button', { name: job.recipientName }).click();

/** Makes a job under these rules, signs in, and opens New Attempt on it. */
export async function openNewAttempt({ page, office, server }, ...rules) {
  const job = await office.addJob(server);
  for (const rule of rules) await office.addRule(rule);
  await signIn(page, server);
  await openJob(page, job);
  await button(page, 'New Attempt').click();
  return job;
}

/** Opens the camera and presses the shutter, which may close it. */
export async function takePhotos(page: Page, count = 1) {
  await button(page, 'Take photo').click();
  for (let taken = 0; taken < count; taken++) {
    await button(page, 'Shutter').click();
  }
}

export const expectFix = (page: Page) =>
  expect(page.getByText('GPS fix held')).toBeVisible();

/** The one attempt that the office holds for a job, once it has arrived. */
export async function arrived(office, job) {
  await expect.poll(() => office.attemptsOf(job)).toHaveLength(1);
  const [attempt] = await office.attemptsOf(job);
  return attempt;
}
