// Each step has types of its own, because it must go on reading what was stored.
import { type Point, distanceBetween } from '@psf/core';

import {
  type OneAddressJob,
  type UnversionedJob,
  addAddressesAndVisits,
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
  fix: (Point & { at: string; accuracyM: number }) | null;
  photos: Version2Photo[];
}

function wasTakenAtFix({ fix }: Version2Form, photo: Version2Photo) {
  if (!fix) return false;
  const { lat, lon, takenAt } = photo;
  const minutesAfter = (Date.parse(takenAt) - Date.parse(fix.at)) / 60_000;
  if (Math.abs(minutesAfter) > 10) return false;
  return lat === null || lon === null
    ? minutesAfter >= -1
    : distanceBetween({ lat, lon }, fix) <= Math.max(100, fix.accuracyM);
}

/**
 * A photo's accuracy was not stored, so its coordinates cannot become a fix.
 * It shares the form's fix if it was taken there, and otherwise has none.
 */
function positionsOf(form: Version2Form) {
  const { id, fix, photos, createdAt } = form;
  const ofPhotos = photos.map((photo) => ({
    id: photo.id,
    at: photo.takenAt,
    fix: wasTakenAtFix(form, photo) ? fix : null,
    photoId: photo.id,
    isChosen: false,
    isClockBehind: false,
  }));
  const ofForm = {
    id,
    at: fix?.at ?? createdAt,
    fix,
    photoId: null,
    isChosen: fix !== null,
    isClockBehind: false,
  };
  return fix || photos.length === 0 ? [ofForm, ...ofPhotos] : ofPhotos;
}

/** Gives a form its positions, and ties its answers to its outcome. */
function toVersion3Form(old: Version2Form) {
  const { outcome, attemptedAt } = old;
  return {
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
}

interface Version2 {
  content: { form: Version2Form } | null;
  /** A draft has none. */
  upload?: object;
}

/** Upgrades the form, and makes room for an edit beside a saved attempt. */
export function toVersion3(record: Version2) {
  const { content, upload } = record;
  return {
    ...record,
    content: content && { ...content, form: toVersion3Form(content.form) },
    upload: upload && { ...upload, unsavedEdit: null, isQuestionOpen: false },
  };
}

/** No earlier release sent an attempt again, or for review. */
export const toVersion4 = (record: { upload?: object }) => ({
  ...record,
  upload: record.upload && {
    ...record.upload,
    isResend: false,
    review: null,
    failedUploadCount: 0,
  },
});

/** A receipt needs no step: all that 1.4.0 added to one is optional. */
export const toVersion5 = (record: { job: OneAddressJob | null }) => ({
  ...record,
  job: record.job && addAddressesAndVisits(record.job),
});
