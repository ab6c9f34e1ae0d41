import { expect, it } from 'vitest';

import { editsOf } from './edits';
import { createPreviewer, isSameQuestion } from './previewer';
import { previewOf, previewRow, remark } from './testing/previews';

const ROWS = [{ number: 1, cells: ['Name', 'Address'] }];
const WHOLE = previewOf([
  previewRow(2),
  previewRow(3, { state: 'duplicate', duplicateOf: { row: 2 } }),
  previewRow(4, { faults: [remark('county')] }),
  previewRow(5),
]);

const question = (history = [], choices = {}, round = 0) => ({
  rows: ROWS,
  choices,
  edits: editsOf(history),
  round,
});
const leaveOut = (...rows) => ({ kind: 'leaveOut', rows });
const fix = (row, text) => ({
  kind: 'fix',
  fixes: [{ row, field: 'county', text }],
});
const settle = () => new Promise((resolve) => setTimeout(resolve));

/** A previewer that has shown `preview`, and whose later calls the test answers. */
async function started(preview = WHOLE) {
  const calls = [];
  const { state, ask } = createPreviewer(
    (request) =>
      new Promise((resolve, reject) => calls.push({ request, resolve, reject }))
  );
  void ask(question());
  calls.pop().resolve(preview);
  await settle();
  const states = () => state.get().answer.preview.rows.map((it) => it.state);
  return { state, ask, calls, states };
}

it('asks again only for the touched rows and the repeats, and merges them', async () => {
  const { ask, calls, states } = await started();
  const asking = ask(question([leaveOut(2)]));
  expect(calls[0].request).toMatchObject({ leftOut: [2], only: [2, 3] });
  calls[0].resolve(
    previewOf([previewRow(2, { state: 'leftOut' }), previewRow(3)])
  );
  await asking;
  expect(states()).toEqual(['leftOut', 'ready', 'fault', 'ready']);
});

it.each([
  ['a choice changes', question([], { clientId: 'c1' })],
  ['it is renewed', question([], {}, 1)],
  ['the sheet changes', { ...question(), rows: [...ROWS] }],
])('asks for every row when %s', async (_, next) => {
  const { ask, calls } = await started();
  void ask(next);
  expect(calls[0].request).not.toHaveProperty('only');
});

it('asks for every row when an edit ends a question about the sheet', async () => {
  const { ask, calls } = await started({ ...WHOLE, needsDateOrder: true });
  void ask(question([fix(4, 'Harris')]));
  calls[0].resolve(previewOf([previewRow(4)]));
  await settle();
  expect(calls[1].request).not.toHaveProperty('only');
});

it('keeps the later reply, which covers the edit that was overtaken', async () => {
  const { state, ask, calls, states } = await started();
  const last = question([fix(4, 'Harris'), leaveOut(5)]);
  void ask(question([fix(4, 'Haris')]));
  void ask(last);
  expect(calls[1].request.only).toEqual([4, 5, 3]);
  calls[1].resolve(
    previewOf([previewRow(4), previewRow(5, { state: 'leftOut' })])
  );
  calls[0].resolve(previewOf([previewRow(4, { faults: [remark('county')] })]));
  await settle();
  expect(states()).toEqual(['ready', 'duplicate', 'ready', 'leftOut']);
  expect(isSameQuestion(state.get().answer.question, last)).toBe(true);
});

it('drops the reply to an edit that was undone meanwhile', async () => {
  const { ask, calls, states } = await started();
  void ask(question([leaveOut(5)]));
  await ask(question());
  calls[0].resolve(previewOf([previewRow(5, { state: 'leftOut' })]));
  await settle();
  expect(calls).toHaveLength(1);
  expect(states()[3]).toBe('ready');
});

it('keeps the old preview through a failure, and does not repeat the call by itself', async () => {
  const { state, ask, calls } = await started();
  const edited = question([leaveOut(5)]);
  void ask(edited);
  calls[0].reject(new Error('Offline'));
  await settle();
  await ask(question([leaveOut(5)]));
  expect(calls).toHaveLength(1);
  expect(state.get().failure).toEqual(new Error('Offline'));
  expect(isSameQuestion(state.get().answer.question, edited)).toBe(false);

  void ask(question([leaveOut(5), leaveOut(2)]));
  expect(state.get().failure).toBeNull();
  expect(calls[1].request.only).toEqual([5, 2, 3]);
});
