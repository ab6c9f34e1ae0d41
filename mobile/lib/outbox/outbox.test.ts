import { beforeEach, describe, expect, it, vi } from 'vitest';

import { SERVER, aDraft, aJob, aPhoto, bodyOf } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

const job = aJob();
let phone, outbox, records, files;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job] });
  await phone.setOffline();
  ({ outbox } = phone);
  records = phone.device.keyValue.values;
  files = phone.device.files.values;
});

const noted = (form, value) => ({
  ...form,
  answers: [{ field: 'notes', value }],
});
const keyOf = ({ id }) => `outbox/${SERVER.id}/${id}`;

async function reopen() {
  await phone.relaunch();
  await phone.auth.continueSession();
  await phone.auth.skipSync();
  await settle();
  return phone.outbox.snapshot();
}

async function keptDraft() {
  const draft = aDraft(job, { photos: [await aPhoto(outbox)] });
  await outbox.keepDraft(draft);
  return draft;
}

describe('a draft', () => {
  it('returns whole after a restart, without a photo that it never named', async () => {
    const draft = await keptDraft();
    const stray = await aPhoto(outbox);
    expect((await reopen()).drafts).toEqual([draft]);
    expect(await phone.outbox.photoUri(draft.photos[0].id)).not.toBeNull();
    expect(await phone.outbox.photoUri(stray.id)).toBeNull();
  });

  it('is written once for a burst of typing', async () => {
    const draft = aDraft(job);
    const write = vi.spyOn(phone.device.keyValue, 'set');
    await Promise.all(
      ['a', 'ab', 'abc'].map((it) => outbox.keepDraft(noted(draft, it)))
    );
    expect(write).toHaveBeenCalledOnce();
    expect(outbox.snapshot().drafts).toEqual([noted(draft, 'abc')]);
  });

  it('is not replaced by another for its job', async () => {
    await keptDraft();
    await expect(outbox.keepDraft(aDraft(job))).rejects.toMatchObject({
      reason: 'draftExists',
    });
  });

  it('stays gone once discarded', async () => {
    const draft = await keptDraft();
    await outbox.discardDraft(draft.id);
    await outbox.keepDraft(draft);
    expect(outbox.snapshot().drafts).toEqual([]);
    expect(files.size).toBe(0);
  });

  it('is refused past what Android can read back', async () => {
    const draft = await keptDraft();
    await expect(
      outbox.keepDraft(noted(draft, '語'.repeat(340_000)))
    ).rejects.toMatchObject({ reason: 'tooLarge' });
    expect((await reopen()).drafts).toEqual([draft]);
  });
});

describe('Save', () => {
  it('makes one attempt of a double tap and a late keystroke', async () => {
    const form = await keptDraft();
    await Promise.all([
      outbox.save(form, bodyOf(form)),
      outbox.save(form, bodyOf(form)),
      outbox.keepDraft(noted(form, 'late')),
    ]);
    expect(await reopen()).toMatchObject({
      drafts: [],
      attempts: [{ content: { form } }],
    });
  });

  it.each([
    ['keyValue', 'set'],
    ['files', 'writeText'],
  ])('changes nothing when %s is full', async (store, method) => {
    const form = await keptDraft();
    const before = structuredClone({ records, files });
    vi.spyOn(phone.device[store], method).mockRejectedValueOnce(
      new Error('Disk full')
    );
    await expect(outbox.save(form, bodyOf(form))).rejects.toThrow('Disk full');
    expect({ records, files }).toEqual(before);
    await outbox.save(form, bodyOf(form));
    expect(outbox.snapshot().attempts).toHaveLength(1);
  });

  it('refuses a body that the backend would, naming the field', async () => {
    const form = noted(aDraft(job), 'x'.repeat(10_001));
    await expect(outbox.save(form, bodyOf(form))).rejects.toThrow(/^notes/);
  });

  it('keeps the order of saving when the clock is set back', async () => {
    const first = await phone.saveAttempt(job);
    const second = await phone.saveAttempt(job, {
      createdAt: '2020-01-01T00:00:00Z',
    });
    expect((await reopen()).attempts.map(({ id }) => id)).toEqual([
      first.id,
      second.id,
    ]);
  });
});

it("erases a cancelled edit's photos, and none of the saved attempt's", async () => {
  const form = await phone.saveAttempt(job);
  const before = new Map(files);
  await outbox.beginEdit(form.id);
  await aPhoto(outbox);
  await outbox.dropPhoto(form.photos[0].id);
  await outbox.endEdit(form.id);
  expect(files).toEqual(before);
});

describe('damage', () => {
  it('restores attempts from their copies, locked, after a wiped database', async () => {
    const kept = await phone.saveAttempt(job);
    await outbox.remove((await phone.saveAttempt(job)).id);
    records.clear();
    await phone.relaunch();
    await phone.setOffline(false);
    await phone.signIn();
    expect([...phone.backend.data.attempts.values()]).toMatchObject([
      bodyOf(kept),
    ]);
  });

  it('sets a damaged record aside and uses its copy', async () => {
    const form = await phone.saveAttempt(job);
    records.set(keyOf(form), '{"version":1,"val');
    expect(await reopen()).toMatchObject({
      attempts: [{ isLocked: true, content: { form } }],
      unreadableCount: 0,
    });
    expect([...records.values()]).toContain('{"version":1,"val');
  });

  it.each([
    'not JSON',
    '{"version":99,"value":{}}',
    '{"version":2,"value":{}}',
    '{"version":1,"value":{}}',
  ])(
    'keeps and reports a record that reads %s, with its photos',
    async (text) => {
      const draft = await keptDraft();
      records.set(keyOf(draft), text);
      expect((await reopen()).unreadableCount).toBe(1);
      expect(records.get(keyOf(draft))).toBe(text);
      expect(files.size).toBe(1);
      expect(phone.device.crashLog.errors).toHaveLength(1);
    }
  );

  it('never takes a failed read for an empty outbox', async () => {
    const form = await phone.saveAttempt(job);
    const read = vi
      .spyOn(phone.device.keyValue, 'getMany')
      .mockRejectedValue(new Error('Busy'));
    await phone.setOffline(false).then(() => phone.relaunch());
    await phone.signIn();
    expect(phone.state).toMatchObject({
      phase: 'signedOut',
      signInError: { cause: 'storage' },
    });
    read.mockRestore();
    await phone.signIn();
    expect(phone.attempt(form.id).syncState).toBe('synced');
  });

  it('stores no path, so a moved folder or a purged cache loses nothing', async () => {
    await phone.saveAttempt(job);
    expect([...records.values()].join()).not.toContain('camera:');
    expect([...files.keys()].join()).not.toMatch(/[/:]/);
  });
});
