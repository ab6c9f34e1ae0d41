// The other jobs at a form's door, for which it can record the same visit.
import { replaceEqualDeep } from '@tanstack/react-query';

import {
  type Draft,
  type Job,
  type JobAddress,
  type JobVisit,
  type Rule,
  addressesOf,
  isSameTime,
  isService,
  sameDoor,
  visitIdOf,
} from '@psf/core';

import type { OutboxSnapshot } from '@/lib/outbox/types';
import { jobStandingOf } from '@/lib/session/jobStanding';
import type { UserStore } from '@/lib/session/userStore';
import { keepIfSame } from '@/lib/storage/observable';

import { rulesForVisit } from './doorAddress';

export type VisitStore = Pick<UserStore, 'jobs' | 'caseload' | 'outbox'>;

interface JobAtDoor {
  job: Job;
  /** The door, as this job spells and pins it. */
  address: JobAddress;
  /** Those that fit it at that address. */
  rules: Rule[];
  visits: JobVisit[];
  /** The office has closed or changed it since it was picked. This is how it was. */
  hasChanged?: boolean;
}

export interface OtherJob extends JobAtDoor {
  /** It has a form of its own under way, so it cannot be picked. */
  hasDraft: boolean;
  /** The time of an attempt that it got minutes ago, perhaps for this visit. */
  recentAt: string | undefined;
}

function jobsAtDoor({ jobs, caseload }: VisitStore, { jobId, basis }: Draft) {
  const allRules = caseload.get()?.rules.items ?? [];
  return jobs.view.get().flatMap((job): JobAtDoor[] => {
    const isCandidate =
      job.id !== jobId && job.status === 'open' && !job.isNoLongerAssigned;
    // Listing every job's addresses would slow the opening of the form.
    const mayBeHere =
      isCandidate && (job.otherAddresses.length > 0 || sameDoor(job, basis));
    const address =
      mayBeHere &&
      addressesOf(job).find((it) => !it.isRuledOut && sameDoor(it, basis));
    if (!address) return [];
    const { visits } = jobStandingOf(job, allRules, jobs.addedTo(job.id));
    const rules = rulesForVisit(allRules, job, address);
    return [{ job, address, rules, visits }];
  });
}

const papersOf = ({ job }: JobAtDoor) =>
  [job.recipientName, job.caseNumber, job.clientId, ...job.documents].join(
    '\n'
  );

/**
 * The papers of a picked job may be handed over already, so news from the office
 * neither drops it nor alters it. Its own form tells the news.
 */
function withPicked(found: JobAtDoor[], before: JobAtDoor[], draft: Draft) {
  const byId = new Map(found.map((it) => [it.job.id, it]));
  for (const old of before) {
    const { id } = old.job;
    const now = byId.get(id);
    const isKept =
      draft.otherJobIds?.includes(id) &&
      (!now || papersOf(now) !== papersOf(old)) &&
      sameDoor(old.address, draft.basis);
    if (isKept) byId.set(id, { ...old, hasChanged: true });
  }
  return [...byId.values()].sort((a, b) =>
    a.job.recipientName.localeCompare(b.job.recipientName)
  );
}

/** Leaves out a job that is served, or that has this very visit already. */
function toOffer(atDoor: JobAtDoor, draft: Draft, outbox: OutboxSnapshot) {
  const isOwn = ({ jobId }: { jobId: string }) => jobId === atDoor.job.id;
  const attempts = outbox.attempts.filter(isOwn);
  const ownDraft = outbox.drafts.find(isOwn);
  const times = [...atDoor.visits, ...attempts].map((it) => it.attemptedAt);
  const forms = [ownDraft, ...attempts.map(({ content }) => content?.form)];
  const isLeftOut =
    attempts.some((it) => it.syncState !== 'synced' && isService(it)) ||
    times.some((at) => Date.parse(at) === Date.parse(draft.attemptedAt)) ||
    forms.some((it) => it && visitIdOf(it) === visitIdOf(draft));
  const recentAt = times.findLast((at) => isSameTime(at, draft.attemptedAt));
  return isLeftOut ? [] : { ...atDoor, hasDraft: !!ownDraft, recentAt };
}

/** Follows them for one form, while `isOffering`. */
export function createOtherJobTracker(
  store: VisitStore,
  isOffering: () => boolean
) {
  const { jobs, caseload, outbox } = store;
  let lastDraft: Draft | undefined;
  let lastInputs: readonly unknown[] = [];
  let lastOfferInputs: readonly unknown[] = [];
  let atDoor: JobAtDoor[] = [];
  let offered: OtherJob[] = [];

  /** The list keeps its identity until it changes. */
  function listFor(draft: Draft) {
    if (!isOffering()) return offered;
    const isUnsure = draft.addressSource === 'unsure';
    const known = [jobs.view.get(), jobs.added.get(), caseload.get()];
    const inputs = [...known, draft.basis, isUnsure];
    if (keepIfSame(lastInputs, inputs) !== lastInputs) {
      atDoor = isUnsure
        ? []
        : withPicked(jobsAtDoor(store, draft), atDoor, draft);
    }
    [lastDraft, lastInputs] = [draft, inputs];

    // A keystroke changes only this form's own draft.
    const kept = outbox.snapshot();
    const otherDrafts = kept.drafts.filter(({ id }) => id !== draft.id);
    const offerInputs = [
      atDoor,
      draft.attemptedAt,
      kept.attempts,
      ...otherDrafts,
    ];
    if (keepIfSame(lastOfferInputs, offerInputs) !== lastOfferInputs) {
      const next = atDoor.flatMap((it) => toOffer(it, draft, kept));
      offered = replaceEqualDeep(offered, next);
    }
    lastOfferInputs = offerInputs;
    return offered;
  }

  function watch(onChange: () => void) {
    const look = () => {
      const before = offered;
      if (lastDraft && listFor(lastDraft) !== before) onChange();
    };
    const stops = [caseload.subscribe(look), outbox.subscribe(look)];
    return () => stops.forEach((stop) => stop());
  }

  return { listFor, watch };
}

/** Its copy is confirmed on its own form, whatever the outcome. */
export const isInDoubt = ({ recentAt, hasChanged }: OtherJob) =>
  !!recentAt || !!hasChanged;

/** Those that Save will record the visit for. */
export const pickedJobs = (form: {
  draft: Draft;
  otherJobs: readonly OtherJob[];
}) =>
  form.otherJobs.filter(
    ({ job, hasDraft }) => !hasDraft && form.draft.otherJobIds?.includes(job.id)
  );

/** The other drafts of this visit, which wait to be confirmed in this order. */
export const waitingCopiesOf = (draft: Draft, { drafts }: OutboxSnapshot) =>
  drafts.filter(
    (it) => it.id !== draft.id && visitIdOf(it) === visitIdOf(draft)
  );
