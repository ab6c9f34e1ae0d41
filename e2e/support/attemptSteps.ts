import { type Page, expect } from '@playwright/test';

import { button, choice, jobCard } from './locators';
import { signIn } from './steps';

export const openJob = (page: Page, job) => jobCard(page, job).click();

/** Makes a job under these rules, signs in, and opens it. */
export async function openNewJob({ page, office, server }, ...rules) {
  const job = await office.addJob(server);
  for (const rule of rules) await office.addRule(rule);
  await signIn(page, server);
  await openJob(page, job);
  return job;
}

/** The same, and then opens New Attempt. */
export async function openNewAttempt({ page, office, server }, ...rules) {
  const job = await openNewJob({ page, office, server }, ...rules);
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

/** Until then the camera holds the focus, and what is typed goes nowhere. */
export const expectCameraClosed = (page: Page) =>
  expect(button(page, 'Shutter')).toBeHidden();

export const expectFix = (page: Page) =>
  expect(page.getByText('GPS fix held')).toBeVisible();

/** The answers to Save's question about the attempt's place and time. */
export const visitChoices = (page: Page) =>
  page
    .getByRole('dialog', { name: 'Where and when did this attempt happen?' })
    .getByRole('button', { name: /photo/ });

/** From Job Detail and back to it: these choices, and one photo. */
export async function recordAttempt(page: Page, choices = ['Posted']) {
  await button(page, 'New Attempt').click();
  for (const name of choices) await choice(page, name).click();
  await expectFix(page);
  await takePhotos(page);
  await button(page, 'Save').click();
  await expect(button(page, 'New Attempt')).toBeVisible();
}

/** The one attempt that the office holds for a job, once it has arrived. */
export async function receivedAttempt(office, job) {
  await expect.poll(() => office.attemptsOf(job)).toHaveLength(1);
  const [attempt] = await office.attemptsOf(job);
  return attempt;
}
