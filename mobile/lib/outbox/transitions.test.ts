import { describe, expect, it } from 'vitest';

import { nextState } from './transitions';
import { JUST_SAVED, msUntilRetry, storedState } from './uploadState';

const MINUTE = 60_000;
const NOW = Date.parse('2027-01-04T15:00:00Z');
const OUTAGE = { cause: 'unavailable', message: null, photoId: null };
const REFUSAL = { cause: 'refused', message: 'No such job', photoId: null };
const NO_FAILURE = { failure: null, failureCount: 0, retryAt: null };

const after = (state, type, fields = {}) =>
  nextState(Object.freeze({ ...JUST_SAVED, ...state }), {
    ...{ type, failure: OUTAGE, now: NOW, photoId: 'b', isInvalid: false },
    ...fields,
  });

const unsavedEdit = { photos: [] };
const editing = after({ status: 'uploading' }, 'editOpened');
const changed = after(editing, 'editChanged', { unsavedEdit });
const unfinished = after(changed, 'editClosed');
const asked = after({ status: 'uploading' }, 'questionOpened');

const STATUSES = 'pending uploading waiting failed rejected synced'.split(' ');

// The status that each event leads to from each of STATUSES. A dash is a refusal.
const TABLE = `
  healthCheckFailed  waiting    -          -        -        -         -
  uploadStarted      uploading  -          -        -        -         -
  photoSent          pending    uploading  waiting  failed   rejected  -
  postStarted        -          uploading  -        -        -         -
  confirmed          synced     synced     synced   synced   synced    -
  photosLost         -          pending    -        -        -         -
  uploadInterrupted  -          pending    -        -        -         -
  uploadFailed       -          waiting    -        -        -         -
  rejected           -          rejected   -        -        -         -
  reviewNeeded       -          pending    -        -        pending   -
  retryDue           pending    uploading  pending  -        -         -
  triedEarly         -          -          pending  pending  -         -
  restarted          pending    uploading  pending  pending  -         -
  retryPressed       pending    -          pending  pending  pending   -
  editOpened         pending    pending    waiting  failed   rejected  -
  editChanged        -          -          -        -        -         -
  editClosed         pending    uploading  waiting  failed   rejected  -
  editDiscarded      pending    uploading  waiting  failed   rejected  -
  editSaved          pending    pending    pending  pending  pending   -
  questionOpened     pending    pending    waiting  failed   rejected  -
  questionClosed     pending    uploading  waiting  failed   rejected  -
  deleted            pending    uploading  waiting  failed   rejected  -
`
  .trim()
  .split('\n')
  .map((row) => row.trim().split(/\s+/));

it.each(TABLE)('%s leads where the table says', (type, ...expected) => {
  const statuses = STATUSES.map((status) => after({ status }, type)?.status);
  expect(statuses.map((status) => status ?? '-')).toEqual(expected);
});

describe('the lock', () => {
  const posting = after({ status: 'uploading' }, 'postStarted');

  it.each(['editOpened', 'editSaved', 'questionOpened', 'deleted'])(
    'forbids %s',
    (type) => {
      expect(after(posting, type)).toBeNull();
    }
  );

  it.each(TABLE)('is not lifted by %s', (type) => {
    for (const status of STATUSES) {
      expect(after({ ...posting, status }, type)?.isLocked).not.toBe(false);
    }
  });

  it('is lifted when the backend calls the attempt invalid', () => {
    expect(
      after(posting, 'rejected', { failure: REFUSAL, isInvalid: true })
    ).toMatchObject({ isLocked: false, failure: REFUSAL });
  });

  it('is never lifted once the review tray may hold the attempt', () => {
    const reviewed = { ...posting, review: { refusal: 'No such job' } };
    expect(after(reviewed, 'rejected', { isInvalid: true }).isLocked).toBe(
      true
    );
  });
});

describe.each([
  ['an open edit', editing, ['editClosed', 'editDiscarded', 'editSaved']],
  ['an open edit with changes', changed, ['editDiscarded', 'editSaved']],
  ['an unfinished edit', unfinished, ['editDiscarded', 'editSaved']],
  ['an open question', asked, ['questionClosed']],
])('%s', (_, held, endings) => {
  it.each(['uploadStarted', 'postStarted', 'healthCheckFailed', 'rejected'])(
    'forbids %s',
    (type) => expect(after(held, type)).toBeNull()
  );

  it.each(endings)('ends with %s', (type) => {
    expect(after(held, type)).toEqual(JUST_SAVED);
  });

  it('ends with nothing else', () => {
    const releasing = TABLE.map(([type]) => type).filter((type) =>
      after(after(held, type, { unsavedEdit }) ?? held, 'uploadStarted')
    );
    expect(releasing).toEqual(endings);
  });
});

describe("an edit's changes", () => {
  it.each(['pending', 'waiting', 'failed', 'rejected'])(
    'leave a %s attempt as it is',
    (status) => {
      const open = { ...editing, status };
      expect(after(open, 'editChanged', { unsavedEdit })).toEqual({
        ...open,
        unsavedEdit,
      });
    }
  );

  it('hold nothing once they are undone', () => {
    const undone = after(changed, 'editChanged', { unsavedEdit: null });
    expect(after(undone, 'editClosed')).toEqual(JUST_SAVED);
  });

  it('are stored as an unfinished edit', () => {
    expect(storedState(changed)).toEqual({ ...JUST_SAVED, unsavedEdit });
  });
});

describe.each([
  ['healthCheckFailed', 'pending', 0],
  ['uploadFailed', 'uploading', 1],
])('%s', (type, status, failedUploadCount) => {
  it.each([
    [0, 'waiting', NOW + MINUTE],
    [1, 'waiting', NOW + 5 * MINUTE],
    [2, 'waiting', NOW + 15 * MINUTE],
    [3, 'failed', null],
  ])('after %i failures is %s', (failureCount, expected, retryAt) => {
    expect(after({ status, failureCount }, type)).toEqual({
      ...JUST_SAVED,
      status: expected,
      failure: OUTAGE,
      failureCount: failureCount + 1,
      failedUploadCount,
      retryAt,
    });
  });
});

describe('a waiting attempt', () => {
  const waiting = after({ failureCount: 1 }, 'healthCheckFailed');

  it('keeps its count when its retry is due, or is interrupted', () => {
    const due = after(waiting, 'retryDue');
    expect(due).toEqual({ ...waiting, status: 'pending', retryAt: null });
    expect(after(after(due, 'uploadStarted'), 'uploadInterrupted')).toEqual(
      due
    );
  });

  it('keeps its retry time and count when an early try fails', () => {
    const early = after(waiting, 'triedEarly');
    expect(after(early, 'healthCheckFailed', { now: NOW + MINUTE })).toEqual(
      waiting
    );
  });

  it.each([
    ['restarted', 'waiting'],
    ['retryPressed', 'waiting'],
    ['editSaved', 'waiting'],
    ['confirmed', 'uploading'],
    ['restarted', 'failed'],
  ])('forgets its failures on %s', (type, status) => {
    expect(after({ ...waiting, status }, type)).toMatchObject(NO_FAILURE);
  });

  it.each([
    [2, 3],
    [60, 0],
    [-1440, 5],
  ])('has, %i minutes on by the clock, %i left', (passed, left) => {
    expect(msUntilRetry(waiting, NOW + passed * MINUTE)).toBe(left * MINUTE);
  });
});

it('remembers sent photos through an edit, until the backend loses one', () => {
  const sent = after({ status: 'uploading', sentPhotoIds: ['a'] }, 'photoSent');
  expect(after(sent, 'editSaved').sentPhotoIds).toEqual(['a', 'b']);
  expect(after(sent, 'photosLost').sentPhotoIds).toEqual([]);
});

it('stores no upload under way, open form or open question', () => {
  for (const type of ['uploadStarted', 'editOpened', 'questionOpened']) {
    expect(storedState(after({}, type))).toEqual(JUST_SAVED);
  }
});
