// Each step has types of its own, because it must go on reading what was stored.
import { type Point, distanceBetween } from '@psf/core';

import {
  type UnversionedJob,
  addJobVersion,
} from '@/lib/storage/jobMigrations';

interface Version1 {
  stage: 'draft' | 'unsent' | 'synced';
  job: UnversionedJob | null;
  receipt: { job: UnversionedJob } | null;
  isLocked: boolean;
  sentPhotoIds: string[];
  rejection: object | null;
}

/** Gathers the upload's state in one field, and gives jobs a version. */
export function toVersion2(record: Version1) {
  const { stage, receipt, isLocked, sentPhotoIds, rejection, ...rest } = record;
  const job = record.job && addJobVersion(record.job);
  if (stage === 'draft') return { ...record, job };
  const unsentStatus = rejection ? 'rejected' : 'pending';
  return {
    ...rest,
    stage: 'saved',
    job,
    receipt: receipt && { ...receipt, job: addJobVersion(receipt.job) },
    upload: {
      status: stage === 'synced' ? stage : unsentStatus,
      isLocked,
      isEditing: false,
      sentPhotoIds,
      failure: rejection,
      failureCount: 0,
      retryAt: null,
    },
  };
}

interface Version2Photo {
  id: string;
  takenAt: string;
  lat: number | null;
  lon: number | null;
}

interface Version2Form {
  id: string;
  outcome: string | null;
  createdAt: string;
  attemptedAt: string;
  answers: { field: string }[];
  fix: (Point & { at: string }) | null;
  photos: Version2Photo[];
}

function wasTakenAtFix({ fix }: Version2Form, photo: Version2Photo) {
  if (!fix) return false;
  const place = { lat: photo.lat ?? fix.lat, lon: photo.lon ?? fix.lon };
  const apartMs = Math.abs(Date.parse(photo.takenAt) - Date.parse(fix.at));
  return apartMs <= 10 * 60_000 && distanceBetween(place, fix) <= 100;
}

/**
 * A photo's accuracy was not stored, so its coordinates cannot become a fix.
 * Listed after the form's fix it counts as that visit's, and before it as not.
 */
function positionsOf(form: Version2Form) {
  const { id, fix, photos } = form;
  const common = { fix: null, isChosen: false, isClockBehind: false };
  const photosWhere = (isAtFix: boolean) =>
    photos
      .filter((photo) => wasTakenAtFix(form, photo) === isAtFix)
      .map((it) => ({ ...common, id: it.id, at: it.takenAt, photoId: it.id }));
  const chosen = { ...common, id, fix, photoId: null, isChosen: true };
  return [
    ...photosWhere(false),
    ...(fix ? [{ ...chosen, at: fix.at }] : []),
    ...photosWhere(true),
  ];
}

/** Gives a form its positions, and ties its answers to its outcome. */
export function toVersion3(record: { content: { form: Version2Form } | null }) {
  if (!record.content) return record;
  const { form: old } = record.content;
  const { outcome, attemptedAt } = old;
  const form = {
    ...old,
    isTimeEdited:
      Date.parse(attemptedAt) !== Date.parse(old.createdAt) &&
      attemptedAt !== old.fix?.at,
    answers: old.answers.map((answer) =>
      answer.field === 'notes' ? answer : { ...answer, outcome }
    ),
    positions: positionsOf(old),
    exceptions: [],
  };
  return { ...record, content: { ...record.content, form } };
}
