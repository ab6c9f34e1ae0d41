// A saved attempt is judged by the run's own record. Nothing here calls the
// form's logic, so a fault in that logic cannot excuse itself.
import { attemptInputSchema } from '@psf/core';

import { MINUTE } from '@/testing/simulation/events';

import { checkAddress } from './addressInvariants';
import { ensure, ensureSame } from './ensure';
import { placeOf, textFieldsOf } from './formPlaces';
import { doorTime } from './formWorld';
import { JOB } from './openForm';

const isWithin = (minutes, a, b) => Math.abs(a - b) <= minutes * MINUTE;

const readingsAgree = (a, b) =>
  Math.abs(a.toldMetres - b.toldMetres) <=
  Math.max(100, a.accuracyM + b.accuracyM) + 0.01;

const findReading = ({ readings }, lat, at) =>
  readings.findLast((it) => it.lat === lat && it.at === Date.parse(at));

function checkShown({ body, shown }) {
  const { fix, outcome, attemptedAt, photos, exceptions, basis } = shown;
  const expected = {
    basis,
    outcome,
    attemptedAt,
    exceptions,
    lat: fix?.lat ?? null,
    lon: fix?.lon ?? null,
    accuracyM: fix?.accuracyM ?? null,
    photoIds: photos.map(({ id }) => id),
  };
  for (const [name, value] of Object.entries(expected)) {
    ensureSame(body[name], value, `Shown: the form had another ${name}`);
  }
}

function checkEntered({ body, run, place }) {
  const { outcome, answers, notes, photos, hazard } = run.entered;
  const shownFields = textFieldsOf(outcome, place.rule);
  const given = Object.entries(answers[outcome] ?? {}).filter(([field]) =>
    shownFields.includes(field)
  );
  const stored = [
    ['personServed', body.personServed],
    ['description', body.description],
    ...body.details.map(({ field, value }) => [field, value]),
  ].filter(([, value]) => value !== null);
  ensureSame(
    Object.fromEntries(stored),
    Object.fromEntries(given),
    'Answers: not those given under this outcome'
  );
  ensureSame(
    [body.outcome, body.notes.replace(/\n?lowAccuracy$/, ''), body.photoIds],
    [outcome, notes, photos.map(({ id }) => id)],
    'Answers: not the outcome, notes and photos that were entered'
  );
  ensureSame(body.hazard, hazard, 'Answers: not the hazard that was reported');
}

function checkSchema({ body }) {
  attemptInputSchema.validateSync(body, { strict: true });
}

/** Whether what the phone was told around the shutter puts a photo at the fix. */
function isPhotoAt(fix, photo, { readings }) {
  const earlier = readings.slice(0, photo.readingCount);
  const isNear = (minutes) => (it) =>
    it.opening === photo.opening && isWithin(minutes, it.at, photo.at);
  const before = earlier.slice(-1).find(isNear(10));
  const after = readings.slice(photo.readingCount).find(isNear(1));
  if (!fix) return !before;
  if (before && isNear(0.5)(before)) return readingsAgree(before, fix);
  return [before, after].some((it) => it && readingsAgree(it, fix));
}

function checkPhotos({ run, fix, at, has }) {
  if (has('photoElsewhere')) return;
  const { photos } = run.entered;
  for (const photo of photos) {
    ensure(
      isWithin(10, photo.at, has('timeEdited') ? photos[0].at : at),
      'One visit: an unflagged photo is of another time'
    );
    ensure(
      isPhotoAt(fix, photo, run),
      'One visit: an unflagged photo is of another place'
    );
  }
}

function checkTime({ body, run, fix, at, has, place: { zone } }) {
  const { photos, time } = run.entered;
  const localTime = body.attemptedAt.slice(0, 16);
  ensureSame(localTime, doorTime(at, zone), "Time: not in the door's zone");
  if (has('timeEdited')) {
    return ensureSame(
      localTime,
      doorTime(time, zone),
      'Time: not the one that was typed'
    );
  }
  const sources = [...photos, ...run.readings].filter((it) => it.at === at);
  ensure(
    has('clockSkew') || !sources.some((it) => it.isClockBehind),
    'Time: from a clock that was behind, and unflagged'
  );
  if (run.saves.length > 0) return;
  const allowed = has('photoElsewhere') ? [...photos, fix] : [photos[0] ?? fix];
  ensure(
    allowed.some((it) => !it || it.at === at),
    "Time: neither the first photo's nor the fix's"
  );
}

function checkFlags({ body, fix, at, has, place }) {
  const { rule, pin, zone } = place;
  const kinds = body.exceptions.map(({ kind }) => kind);
  const weekday = new Date(`${doorTime(at, zone)}Z`).getUTCDay();
  const isFar =
    Math.abs(fix?.toldMetres - pin?.metres) > (rule.maxDistanceM ?? Infinity) &&
    !kinds.includes('noDoorAccess');
  const expected = {
    noGps: !fix,
    unsafePhoto: body.photoIds.length < rule.minPhotos,
    noDoorAccess: kinds.includes('noDoorAccess'),
    staleFix: !!fix && !isWithin(10, fix.at, at),
    lowAccuracy: fix?.accuracyM > rule.maxAccuracyM,
    mockLocation: !!fix?.isMocked,
    noServiceDay: rule.noServiceDays.includes(weekday),
    nameDiffers:
      body.outcome === 'personal' &&
      ![null, JOB.recipientName].includes(body.personServed),
    [pin?.source === 'zip' ? 'approximatePin' : 'tooFar']: isFar,
  };
  for (const [flag, isDue] of Object.entries(expected)) {
    ensureSame(has(flag), isDue, `Flags: ${flag}`);
  }
  ensure(
    kinds.every((kind) => has(kind) && rule.exceptions.includes(kind)),
    'Flags: an exception is unflagged, or no rule allows it'
  );
}

/** By where the phone really was. It allows for the curb, the door and a Refresh. */
const isClearlyApart = (a, b) =>
  Math.abs(a.metres - b.metres) > 200 + 2 * (a.accuracyM + b.accuracyM) ||
  !isWithin(30, a.at, b.at);

function checkAsked({ run, fix }) {
  const { choice, readings, firstInput, entered } = run;
  if (!fix || run.saves.length > 0) return;
  const agreedTo = choice
    ? choice.fix && findReading(run, choice.fix.lat, choice.fix.at)
    : readings[0];
  ensure(
    !agreedTo || !isClearlyApart(agreedTo, fix),
    'Asked: the fix moved to another visit with no question'
  );
  if (choice || entered.photos.length > 0) return;
  const last = readings.at(-1);
  const live = { ...(last.opening === run.opening ? last : fix) };
  ensure(
    !isClearlyApart({ ...live, at: Date.now() }, fix),
    'Asked: saved from elsewhere with no photo and no question'
  );
  ensure(
    run.hasTakenPhoto ||
      firstInput.readingCount > 0 ||
      readings.some((it) => isWithin(1, it.at, firstInput.at)),
    'Asked: the first fix came long after the answers, with no question'
  );
}

function checkPosition({ body, run, fix, has }) {
  ensure(fix || body.lat === null, 'Position: the phone was never told it');
  const first = run.saves[0]?.body ?? body;
  ensureSame(body.lat, first.lat, 'Position: an edit moved it');
  if (has('timeEdited') || run.entered.time) return;
  ensureSame(
    Date.parse(body.attemptedAt),
    Date.parse(first.attemptedAt),
    'Time: an edit moved it'
  );
}

const CHECKS = [
  checkSchema,
  checkShown,
  checkAddress,
  checkEntered,
  checkPosition,
  checkPhotos,
  checkTime,
  checkFlags,
  checkAsked,
];

/** `shown` is the draft that was on the screen at the press that stored `body`. */
export function checkSaved(body, shown, run) {
  const fix = findReading(run, body.lat, body.fixAt);
  const at = Date.parse(body.attemptedAt);
  const has = (flag) => body.flags.includes(flag);
  const place = placeOf(run.setting, body.basis, fix?.toldMetres);
  for (const check of CHECKS) check({ body, shown, run, fix, at, has, place });
}
