import { testId } from './memoryDevice';

export const PASSWORD = 'correct horse battery';

const STAMP = '2027-01-04T09:00:00.000-06:00';

export const SERVER = {
  id: testId(),
  email: 'dana@example.com',
  name: 'Dana Reyes',
  role: 'server',
  active: true,
};
export const OTHER_SERVER = {
  ...SERVER,
  id: testId(),
  email: 'sam@example.com',
  name: 'Sam Okafor',
};
export const COORDINATOR = {
  id: testId(),
  email: 'lee@example.com',
  name: 'Lee Tran',
  role: 'coordinator',
  active: true,
};
export const CLIENT = { id: testId(), name: 'Baker & Lowe' };

/** An open job in Harris County, assigned to `SERVER`. */
export const aJob = (change = {}) => ({
  id: testId(),
  caseNumber: '2027-CV-0142',
  recipientName: 'Maria Alvarez',
  documents: ['Summons', 'Complaint'],
  addressLine: '901 Bagby St',
  city: 'Houston',
  state: 'TX',
  county: 'Harris County',
  postcode: '77002',
  lat: 29.7602,
  lon: -95.3694,
  pinSource: 'manual',
  clientId: CLIENT.id,
  clientName: CLIENT.name,
  assignedUserId: SERVER.id,
  dueDate: '2099-01-15',
  instructions: '',
  ...{ court: '', plaintiff: '', defendant: '', clientReference: '' },
  ...{ jurisdiction: 'TX', receivedAt: null, recipientKind: 'person' },
  ...{ isRush: false, hazard: '', addressKind: 'home', isRuledOut: false },
  ...{ otherAddresses: [], visits: [], isDiligent: null, mailingDueDate: null },
  ...{ hasAttempts: false, isServiceSetAside: false },
  status: 'open',
  attemptCount: 0,
  version: 1,
  updatedAt: STAMP,
  ...change,
});

/** A rule for Harris County that asks for nothing beyond the defaults. */
export const aRule = (change = {}) => ({
  id: testId(),
  state: 'TX',
  county: 'Harris County',
  clientId: null,
  appliesTo: 'any',
  requiredFields: [],
  minPhotos: 1,
  maxAccuracyM: 100,
  maxDistanceM: null,
  noServiceDays: [],
  minRecipientAge: null,
  updatedAt: STAMP,
  ...change,
});

/** An address as a server types it at the door, with no pin or ZIP code. */
export const aDoorAddress = (change = {}) => ({
  addressId: testId(),
  addressLine: '1200 Travis St',
  ...{ city: 'Houston', state: 'TX', postcode: '', county: '' },
  ...{ addressKind: 'work', lat: null, lon: null, pinSource: null },
  ...change,
});

/** A "no answer" form at the job's door, complete but for photos. */
export function aDraft(job, change = {}) {
  const { recipientName, addressLine, city, state, postcode, lat, lon } = job;
  const fix = { lat, lon, accuracyM: 8, at: STAMP, isMocked: false };
  return {
    id: testId(),
    jobId: job.id,
    createdAt: STAMP,
    attemptedAt: STAMP,
    basis: {
      ...{ recipientName, addressLine, city, state, postcode, lat, lon },
      pinSource: job.pinSource,
      rules: [],
    },
    outcome: 'nonservice',
    nonServiceReason: 'noAnswer',
    answers: [],
    isTimeEdited: false,
    fix,
    positions: [
      {
        id: testId(),
        at: STAMP,
        fix,
        photoId: null,
        isChosen: true,
        isClockBehind: false,
      },
    ],
    photos: [],
    exceptions: [],
    ...change,
  };
}

export const bodyOf = (form) => ({
  id: form.id,
  jobId: form.jobId,
  outcome: form.outcome,
  nonServiceReason:
    form.outcome === 'nonservice' ? form.nonServiceReason : null,
  attemptedAt: form.attemptedAt,
  createdAt: form.createdAt,
  lat: form.fix.lat,
  lon: form.fix.lon,
  accuracyM: form.fix.accuracyM,
  notes: form.answers.find(({ field }) => field === 'notes')?.value ?? '',
  photoIds: form.photos.map(({ id }) => id),
  basis: form.basis,
});

/** Takes a photo into the outbox, as the shutter does. */
export async function aPhoto(outbox, id = testId()) {
  const sha256 = await outbox.keepPhoto(id, `camera:${id}`);
  return { id, takenAt: STAMP, lat: 29.7602, lon: -95.3694, sha256 };
}

/** A line of the list of awaited proofs: by default, a new proof of service. */
export const anAwaitedProof = (
  { id, caseNumber, recipientName },
  change = {}
) => ({
  ...{ jobId: id, caseNumber, recipientName },
  ...{ kind: 'service', reason: 'unsigned' },
  ...change,
});
