import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { aJob } from '@/testing/fixtures';

import {
  findJobs,
  prepareSearch,
  soonestDueFirst,
  withNewerCopies,
} from './listing';

const names = (jobs) => jobs.map((job) => job.recipientName);

describe('the order', () => {
  it('is open jobs first, then the due date, then the case number', () => {
    const jobs = [
      aJob({ recipientName: 'Done', status: 'served', dueDate: '2020-01-01' }),
      aJob({ recipientName: 'Later', dueDate: '2027-02-01' }),
      aJob({ recipientName: 'B', dueDate: '2027-01-09', caseNumber: 'B-1' }),
      aJob({ recipientName: 'A', dueDate: '2027-01-09', caseNumber: 'A-9' }),
    ];
    expect(names(soonestDueFirst(jobs))).toEqual(['A', 'B', 'Later', 'Done']);
    expect(jobs[0].recipientName).toBe('Done');
  });

  it('puts the served jobs that wait for a mailing before the rest', () => {
    const served = { status: 'served', dueDate: '2027-01-01' };
    const jobs = [
      aJob({ ...served, recipientName: 'Done' }),
      aJob({ ...served, recipientName: 'Later', mailingDueDate: '2027-01-09' }),
      aJob({ ...served, recipientName: 'Soon', mailingDueDate: '2027-01-08' }),
      aJob({ recipientName: 'Open' }),
    ];
    expect(names(soonestDueFirst(jobs))).toEqual([
      'Open',
      'Soon',
      'Later',
      'Done',
    ]);
  });
});

describe('a search', () => {
  const jobs = [
    aJob({ recipientName: 'José O’Núñez', caseNumber: '2027-CV-0142' }),
    aJob({ recipientName: 'Ann Lee', caseNumber: '19/77', status: 'served' }),
    aJob({ recipientName: 'Cy Lee', caseNumber: 'X', status: 'cancelled' }),
  ];

  it.each([
    ['all', '', ['José O’Núñez', 'Ann Lee', 'Cy Lee']],
    ['all', '  ', ['José O’Núñez', 'Ann Lee', 'Cy Lee']],
    ['all', "O'NUNEZ, jose", ['José O’Núñez']],
    ['all', '2027 cv 0142', ['José O’Núñez']],
    ['all', '2027cv', ['José O’Núñez']],
    ['all', 'lee 19', ['Ann Lee']],
    ['all', 'x', ['Cy Lee', 'José O’Núñez', 'Ann Lee']],
    ['open', 'bagby baker', ['José O’Núñez']],
    ['served', 'lee', ['Ann Lee']],
    ['open', 'lee', []],
    ['nonserved', '', []],
  ])('of %s jobs for "%s"', (filter, query, found) => {
    expect(names(findJobs(jobs, filter, query))).toEqual(found);
  });
});

it('reads the jobs for a search after the launch and before the first keystroke', () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const readCity = vi.fn(() => 'Katy');
  const jobs = Array.from({ length: 250 }, () =>
    Object.defineProperty(aJob(), 'city', { get: readCity })
  );

  prepareSearch(jobs);
  expect(readCity).not.toHaveBeenCalled();
  vi.runAllTimers();
  expect(readCity).toHaveBeenCalledTimes(250);
  expect(findJobs(jobs, 'all', 'katy')).toHaveLength(250);
  expect(readCity).toHaveBeenCalledTimes(250);
});

it("shows a coordinator the newer of the office's row and the phone's copy", () => {
  const rows = [aJob({ version: 2 }), aJob({ version: 2 }), aJob()];
  const newer = { ...rows[0], version: 3 };
  const older = { ...rows[1], version: 1 };
  expect(withNewerCopies(rows, [older, newer])).toEqual([
    newer,
    rows[1],
    rows[2],
  ]);
});
