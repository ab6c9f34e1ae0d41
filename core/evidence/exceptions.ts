import type { ExceptionKind } from '../common/outcomes';
import type { FormPlan } from './attemptForm';
import type { Draft } from './draft';

type Evidence = Pick<Draft, 'fix' | 'photos'>;

const IS_NEEDED: Record<
  ExceptionKind,
  (evidence: Evidence, plan: FormPlan) => boolean
> = {
  noGps: ({ fix }) => fix === null,
  unsafePhoto: ({ photos }, plan) => photos.length < plan.minPhotos.value,
  noDoorAccess: () => true,
};

/** The exceptions that the rules allow, and that the evidence leaves room for. */
export const possibleExceptions = (evidence: Evidence, plan: FormPlan) =>
  plan.exceptions.filter((kind) => IS_NEEDED[kind](evidence, plan));

/** Those of the server's claims that are possible. */
export const claimedExceptions = (draft: Draft, plan: FormPlan) =>
  draft.exceptions.filter(({ kind }) =>
    possibleExceptions(draft, plan).includes(kind)
  );

export const hasException = (
  draft: Draft,
  plan: FormPlan,
  wanted: ExceptionKind
) => claimedExceptions(draft, plan).some(({ kind }) => kind === wanted);
