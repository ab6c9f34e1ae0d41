import { type Locator, type Page, expect } from '@playwright/test';

import type { Job, JobInput, User } from '@psf/core';

import type { Office } from './office';

export const DESK = { viewport: { width: 1440, height: 900 }, hasTouch: false };

export const table = (page: Page) => page.getByRole('grid');

/** The drawn rows of the table, without its header. */
export const tableRows = (page: Page) =>
  table(page)
    .getByRole('row')
    .filter({ has: page.getByRole('gridcell') });

export const tableRow = (page: Page, words: string) =>
  tableRows(page).filter({ hasText: words });

export const expectTotal = (page: Page, total: number) =>
  expect(table(page)).toHaveAttribute('aria-rowcount', String(total + 1));

/** Jobs for Person 001, Person 002 and so on, oldest first. */
export async function addJobs(
  office: Office,
  assignee: User,
  count: number,
  fields: Partial<JobInput> = {}
) {
  const jobs: Job[] = [];
  while (jobs.length < count) {
    const recipientName = `Person ${String(jobs.length + 1).padStart(3, '0')}`;
    jobs.push(await office.addJob(assignee, { recipientName, ...fields }));
  }
  return jobs;
}

/** Clicks each in turn, and fails if they are more than `limit`. */
export async function clickAtMost(limit: number, targets: Locator[]) {
  expect(targets.length).toBeLessThanOrEqual(limit);
  for (const target of targets) await target.click();
}
