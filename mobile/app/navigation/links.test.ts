import { describe, expect, it } from 'vitest';

import { linkOfScreens, screensAtLaunch, screensOfLink } from './links';
import { URLS } from './urls';

const ID = '7b0c2f0e-5d55-4c0a-9f0b-0a3c1f6d2e11';
const SAMPLES = { kind: 'service', jurisdiction: 'TX' };
const namesAt = (link) => screensOfLink(link).map(({ name }) => name);

it.each(URLS)('opens $path, above Jobs, and gives the same URL', (url) => {
  const link = url.path.replace(/:(\w+)/g, (_, name) => SAMPLES[name] ?? ID);
  const screens = screensOfLink(link);
  expect(screens[0].name).toBe('JobList');
  expect(screens.at(-1).name).toBe(url.name);
  expect(linkOfScreens(screens)).toBe(link);
});

describe('reading a URL', () => {
  it('gives each page beneath only its own ids', () => {
    expect(screensOfLink(`/jobs/${ID}/proofs/diligence/${ID}`)).toEqual([
      { name: 'JobList', params: {} },
      { name: 'JobDetail', params: { jobId: ID } },
      { name: 'Proof', params: { jobId: ID, kind: 'diligence', userId: ID } },
    ]);
  });

  it('keeps the filters that it knows, and drops the rest', () => {
    const query = `queue=late&status=open&clientId=7&assignedUserId=${ID}&sort=-dueDate&q=Ruiz&__proto__=x`;
    expect(screensOfLink(`/jobs/?${query}`)).toEqual([
      {
        name: 'JobList',
        params: { status: 'open', assignedUserId: ID, sort: '-dueDate' },
      },
    ]);
  });

  it.each([
    '/jobsite',
    '/jobs/12',
    '/jobs/%E0%A4%A',
    `/jobs/${ID.slice(0, -1)}`,
    `/jobs/${ID}/proofs/other/${ID}`,
    '/wording/constructor',
  ])('finds no page at %s, and leaves the address as typed', (link) => {
    expect(namesAt(link)).toEqual(['JobList', 'NotFound']);
    expect(linkOfScreens(screensOfLink(link))).toBe(link);
  });
});

describe('writing a URL', () => {
  it('leaves out searches and whole records', () => {
    const list = { name: 'JobList', params: { q: 'Ruiz', queue: 'overdue' } };
    expect(linkOfScreens([list])).toBe('/jobs?queue=overdue');
    const attempt = { id: ID, recipientName: 'Ana Ruiz' };
    expect(
      linkOfScreens([{ name: 'AttemptRecord', params: { attempt } }])
    ).toBe(`/attempts/${ID}`);
  });

  it.each(['CorrectAttempt', 'MoveAttempt', 'SignProof', 'NewAttempt'])(
    'gives %s the URL of the page that opened it',
    (name) => {
      const page = { name: 'JobDetail', params: { jobId: ID } };
      expect(linkOfScreens([page, { name, params: {} }])).toBe(`/jobs/${ID}`);
    }
  );
});

it('goes back the way that was come only if that way led to this page', () => {
  const kept = ['/jobs?queue=overdue', `/jobs/${ID}`];
  expect(screensAtLaunch(`/jobs/${ID}`, kept)).toEqual([
    { name: 'JobList', params: { queue: 'overdue' } },
    { name: 'JobDetail', params: { jobId: ID } },
  ]);
  expect(screensAtLaunch('/users', kept)).toEqual(screensOfLink('/users'));
});
