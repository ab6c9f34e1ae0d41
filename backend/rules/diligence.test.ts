import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';

import { startTestBackend } from '../testing';
import { ruleInput, setUpOffice } from '../testing/office';

const backend = await startTestBackend();
afterAll(backend.close);
const { office } = await setUpOffice(backend.url);

const add = (changes) => office.post('/rules', ruleInput(changes));
const WINDOW = { days: [6], from: '09:00', to: '13:00' };

it('stores each part one way, so that a retry is recognised', async () => {
  const rule = {
    id: randomUUID(),
    diligence: {
      windows: [{ ...WINDOW, days: [6, 0, 6], note: 'unknown' }],
      days: null,
      hoursApart: 1.5,
    },
    mustBeYes: ['toldContents', 'livesHere', 'livesHere'],
    source: ' Letter of\n May 2 ',
  };
  const { body } = await add(rule);
  expect([body.diligence, body.mustBeYes, body.source]).toEqual([
    { hoursApart: 1.5, windows: [{ ...WINDOW, days: [0, 6] }] },
    ['livesHere', 'toldContents'],
    'Letter of May 2',
  ]);
  expect((await add(rule)).status).toBe(200);
});

it('replaces diligence whole, and takes an empty one for none', async () => {
  const { id } = (await add({ diligence: { visits: 3, days: 2 } })).body;
  const put = async (diligence) =>
    (await office.put(`/rules/${id}`, ruleInput({ diligence }))).body.diligence;
  expect(await put({ atHome: 1 })).toEqual({ atHome: 1 });
  expect(await put({ visits: null, windows: [] })).toBeNull();
});

it.each([
  ['personal', { diligence: { visits: 2 } }],
  ['nonservice', { mustBeYes: ['livesHere'] }],
  ['nonservice', { mailWithinDays: 0 }],
])('refuses a change to %s that would strand %j', async (appliesTo, part) => {
  const rule = (await add(part)).body;
  const { status, body } = await office.put(
    `/rules/${rule.id}`,
    ruleInput({ appliesTo })
  );
  expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(part)]);
  expect((await office.get('/rules')).body.items).toContainEqual(rule);
});

// It cannot be turned into a number or a string without an exception.
const UNCONVERTIBLE = { toString: 1, valueOf: 1 };

it.each([
  ['three', ''],
  [[], ''],
  [false, ''],
  [{ visits: 0 }, '.visits'],
  [{ visits: '3' }, '.visits'],
  [{ visits: 1e308, clockHoursApart: 1 }, '.visits'],
  [{ days: UNCONVERTIBLE }, '.days'],
  [{ clockHoursApart: UNCONVERTIBLE }, '.clockHoursApart'],
  [{ hoursApart: -1 }, '.hoursApart'],
  [{ visits: 3, clockHoursApart: 9 }, '.clockHoursApart'],
  [{ clockHoursApart: 4, windows: [WINDOW, WINDOW] }, '.clockHoursApart'],
  [{ windows: { length: UNCONVERTIBLE } }, '.windows'],
  [{ windows: Array(7).fill(WINDOW) }, '.windows'],
  [{ clockHoursApart: 1, windows: [null] }, '.windows[0]'],
  [{ windows: [{ ...WINDOW, days: [] }] }, '.windows[0].days'],
  [{ windows: [{ ...WINDOW, days: [7] }] }, '.windows[0].days[0]'],
  [{ windows: [{ ...WINDOW, from: UNCONVERTIBLE }] }, '.windows[0].from'],
  [{ windows: [{ ...WINDOW, to: '09:00' }] }, '.windows[0].to'],
  [{ windows: [{ ...WINDOW, to: '24:01' }] }, '.windows[0].to'],
])('names the fault in the diligence %j', async (diligence, path) => {
  const { status, body } = await add({ diligence });
  expect([status, Object.keys(body.fields ?? {})]).toEqual([
    422,
    [`diligence${path}`],
  ]);
});

it('stores or refuses any JSON at all, and never fails', async () => {
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(UNCONVERTIBLE, [UNCONVERTIBLE], 2, '09:00', [1], undefined)
  );
  const withJunkIn = (names) =>
    fc.dictionary(fc.constantFrom(...names), junk, { maxKeys: 2 });
  const window = withJunkIn(Object.keys(WINDOW)).map((parts) => ({
    ...WINDOW,
    ...parts,
  }));
  const nearlyValid = fc
    .tuple(
      fc.array(window, { maxLength: 2 }),
      withJunkIn(['visits', 'days', 'hoursApart', 'atHome', 'windows'])
    )
    .map(([windows, parts]) => ({ clockHoursApart: 1, windows, ...parts }));
  const path = `/rules/${(await add({})).body.id}`;
  await fc.assert(
    fc.asyncProperty(fc.oneof(junk, nearlyValid), async (diligence) => {
      const { status, body } = await office.put(path, ruleInput({ diligence }));
      // The JSON parser itself refuses a `__proto__` key.
      expect([200, 400, 422], JSON.stringify(body)).toContain(status);
    }),
    { seed: 30801, numRuns: 300 }
  );
});
