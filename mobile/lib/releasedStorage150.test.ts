import { beforeEach, describe, expect, it } from 'vitest';

import storage150 from '@/testing/released/storage-1.5.0.json';
import {
  downloadIn,
  openPhoneWith,
  reconnect,
  recordsIn,
} from '@/testing/releasedStorage';
import { settle } from '@/testing/testPhone';

import { openAtDoor } from './attempts/testing/openDoor';

describe('storage that 1.5.0 wrote', () => {
  const [, unsent] = recordsIn(storage150, 'saved');
  const [draft] = recordsIn(storage150, 'draft');
  let phone;
  beforeEach(async () => void (phone = await openPhoneWith(storage150)));

  it('has its jobs, its proof to sign, its attempts and its draft, offline', () => {
    const caseload = phone.userStore.caseload.get();
    expect(caseload).toEqual(downloadIn(storage150, 'caseload'));
    expect(caseload.jobs.awaitedProofs).toHaveLength(1);
    expect(phone.outbox.snapshot()).toMatchObject({
      attempts: [{ syncState: 'synced' }, { content: unsent.content }],
      drafts: [draft.content.form],
      unreadableCount: 0,
    });
    expect(phone.device.crashLog.errors).toEqual([]);
  });

  it('saves its draft for that job alone, and sends both attempts whole', async () => {
    const form = openAtDoor(phone, draft.job);
    await form.controller.save();
    expect(form.state.savedCount).toBe(1);

    const { attempts, photos } = await reconnect(phone, storage150);
    await phone.session.synchronizer.run().then(settle);
    expect(attempts.get(unsent.id)).toMatchObject(unsent.content.body);
    expect(attempts.get(draft.id)).toMatchObject({
      outcome: 'substitute',
      details: [{ field: 'usualAbode', value: 'yes' }],
    });
    expect([...photos.values()]).toMatchObject(
      [unsent, draft].flatMap(({ content }) => content.form.photos)
    );
  });
});
