import { type Locator, type Page, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Job } from '@psf/core';

import { settle } from './keyboard';
import { button, choice, visibleText } from './locators';
import type { Office } from './office';
import { signIn } from './steps';

type Scope = Page | Locator;

export const input = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).and(scope.locator('input,textarea'));

/** A list's row or card, by some of its words. */
export const row = (page: Page, words: string | RegExp) =>
  page.getByRole('button').filter({ hasText: words });

export const dialog = (page: Page) => page.getByRole('dialog');

export async function fill(scope: Scope, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    const box = input(scope, label);
    // A form that has just opened or refused to save may yet move the focus.
    await box.waitFor();
    await settle(box.page());
    await box.fill(value);
  }
}

export const tick = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true }).click();

export const openPicker = (page: Page, label: string) =>
  button(page, new RegExp(`^${label}: `)).click();

export async function choose(
  page: Page,
  label: string,
  option: string,
  search?: string
) {
  await openPicker(page, label);
  if (search) await dialog(page).getByRole('searchbox').fill(search);
  await choice(page, option).click();
  await expect(choice(dialog(page), option)).toBeHidden();
}

export async function chooseHarris(page: Page) {
  await choose(page, 'State', 'Texas', 'tx');
  await choose(page, 'County', 'Harris County', 'harris');
}

/** Everything in a new job but its client, its server and its pin. */
export async function fillJob(page: Page) {
  await fill(page, {
    'Case number': '2027-CV-0311',
    Recipient: 'María Núñez',
    Documents: 'Citation\n\n Original Petition ',
    'Street address': '1001 Preston St',
    City: 'Houston',
    'ZIP code': '77002',
    'Due date': '2099-03-31',
  });
  await chooseHarris(page);
}

export async function editJob(page: Page, recipient = 'Jordan Avery') {
  await row(page, recipient).click();
  await button(page, /^Edit/).click();
  await expect(input(page, 'Recipient')).toHaveValue(recipient);
}

/** Saves, and waits for the form to close. */
export async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

/** Tries to save, and waits for the words that say why not. */
export async function failToSave(page: Page, words: string | RegExp) {
  await button(page, 'Save').last().click();
  await expect(visibleText(page, words)).toBeVisible();
  await settle(page);
}

/** Tries to save, and takes what someone else changed meanwhile into the form. */
export async function takeTheirChanges(page: Page, keep?: RegExp) {
  await failToSave(page, /changed this meanwhile$/);
  if (keep) await choice(page, keep).click();
  await button(page, 'Back to the form').click();
}

/** Signs the coordinator in, and presses these buttons in turn. */
export async function goTo(page: Page, office: Office, ...names: string[]) {
  await signIn(page, office.coordinator);
  for (const name of names) await button(page, name).click();
}

export const allJobs = async (office: Office) =>
  (await office.get('/jobs')).items;

/** A "no answer" at the door of a job that is assigned to the coordinator. */
export function addAttempt(office: Office, job: Job, change = {}) {
  const now = new Date().toISOString();
  return office.post('/attempts', {
    id: randomUUID(),
    jobId: job.id,
    outcome: 'nonservice',
    nonServiceReason: 'noAnswer',
    attemptedAt: now,
    createdAt: now,
    lat: job.lat,
    lon: job.lon,
    accuracyM: 8,
    photoIds: [],
    ...change,
  });
}
