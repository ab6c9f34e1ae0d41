import { t } from 'i18next';

import {
  type Proof,
  type ProofState,
  type SignedProof,
  formatWallClock,
  stateName,
} from '@psf/core';

export type ShownProofState = ProofState | 'withdrawn';

export const shownStateOfProof = (proof: Proof): ShownProofState =>
  proof.state === 'outdated' && proof.contentHash === null
    ? 'withdrawn'
    : proof.state;

export const caseHeadingOf = (proof: Proof) =>
  [proof.recipientName, proof.caseNumber].filter(Boolean).join(' · ');

/** Who signed it, when and where. */
export function signingText(signed: SignedProof) {
  const { userName: name, place, onPaper } = signed;
  const time = `${formatWallClock(signed.signedAt, t('common.patterns.datetime'))} ${signed.zoneName}`;
  if (onPaper || !place) {
    return t('proofs.signed.onPaper', {
      name,
      time,
      recorder: onPaper?.userName ?? name,
    });
  }
  return t('proofs.signed.drawn', {
    name,
    time,
    county: place.county,
    state: stateName(place.state),
  });
}

/** A proof's lines in its job's list. */
export function proofLines(proof: Proof, isSigner: boolean): string[] {
  const last = proof.versions.at(-1);
  if (last && ['signed', 'withdrawn'].includes(shownStateOfProof(proof))) {
    return [signingText(last), ...proof.changes];
  }
  const [lack, ...others] = proof.missing;
  return [
    t(isSigner ? 'proofs.own' : 'proofs.whose', { name: proof.userName }),
    ...proof.changes,
    ...(lack
      ? [t('proofs.lacks', { first: lack.message, count: others.length })]
      : []),
  ];
}

/** Those that the office awaits, then the signed, and apart the rest. */
export function groupProofs(proofs: readonly Proof[]) {
  const others = proofs.filter(({ isAwaited }) => !isAwaited);
  return {
    needed: [
      ...proofs.filter(({ isAwaited }) => isAwaited),
      ...others.filter(({ versions }) => versions.length > 0),
    ],
    optional: others.filter(({ versions }) => versions.length === 0),
  };
}

/** These bear only on whether, or how, to sign. */
const BEFORE_SIGNING = ['notary', 'noPhoto', 'amendedByOffice', 'standIn'];

/** A jurisdiction's own notice stands apart, since it must not be missed. */
export function groupNotices({ notices }: Proof, isDraftShown: boolean) {
  const shown = notices.filter(
    ({ code }) => isDraftShown || !BEFORE_SIGNING.includes(code)
  );
  return {
    first: shown.filter(({ code }) => code === 'jurisdiction'),
    others: shown.filter(({ code }) => code !== 'jurisdiction'),
  };
}

export const evidenceFileName = (caseNumber = '') =>
  `${['evidence', ...(caseNumber.match(/[a-z\d]+/gi) ?? [])].join('-')}.zip`;
