import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';

import { ApiError, NotDeliveredError } from '@/lib/api/apiError';

import { createImportSender } from './importSender';

const BODY = { rows: [], clientId: 'c1', jobCount: 3 };
const LOST = new ApiError('unavailable');
const REFUSED = new ApiError('refused', 409);

/** Its calls fail in these ways, and then succeed. */
function failing(...errors) {
  const importJobs = vi.fn(async ({ id }) => {
    if (errors.length > 0) throw errors.shift();
    return { id, created: 3, duplicates: 0 };
  });
  const bodies = () => importJobs.mock.calls.map(([body]) => body);
  return { ...createImportSender(importJobs, randomUUID), bodies };
}

it('sends once for two presses, and the next import under another id', async () => {
  const { send, startNext, bodies } = failing();
  await Promise.all([send(BODY), send(BODY)]);
  await send(BODY);
  expect(bodies()).toHaveLength(1);
  startNext();
  await send(BODY);
  expect(bodies()[1].id).not.toBe(bodies()[0].id);
});

it('sends nothing but the same body until a lost reply is cleared up', async () => {
  const { state, send, retry, bodies } = failing(
    LOST,
    new ApiError('unavailable', 429)
  );
  await send(BODY);
  await send({ ...BODY, clientId: 'c2' });
  await retry();
  expect(state.get().phase).toBe('unconfirmed');
  await retry();
  expect(state.get()).toMatchObject({ phase: 'done', result: { created: 3 } });
  expect(bodies()).toEqual(Array(3).fill({ ...BODY, id: bodies()[0].id }));
});

it.each([
  ['a refusal', [REFUSED]],
  ['a call that never left', [new NotDeliveredError()]],
  ['a refusal of the second try', [LOST, REFUSED]],
])('goes back to the sheet after %s', async (_, errors) => {
  const { state, send, retry } = failing(...errors);
  await send(BODY);
  await retry();
  expect(state.get()).toEqual({ phase: 'editing', failure: errors.at(-1) });
});
