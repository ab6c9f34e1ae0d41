import { replaceEqualDeep } from '@tanstack/react-query';

import {
  type AttemptAddress,
  type Basis,
  type Fix,
  type FormPlan,
  type Outcome,
  type Position,
  type TypedAddress,
  chosenVisit,
  findAddress,
  findVisits,
  isSameSpot,
  sameAddress,
  wasAddedAtTheDoor,
} from '@psf/core';

import { keepIfSame } from '@/lib/storage/observable';

import { type PlaceAndTime, createBasisMaker } from './addressBasis';
import { type KnownJob, listAddresses } from './addressList';
import {
  type ListedAddress,
  isFarFromAll,
  proposeAddress,
} from './addressProposal';
import {
  type AddressState,
  isTypingAddress,
  storedAddressState,
} from './addressState';
import { rulesKeyAt, toDoorAddress } from './doorAddress';
import type { InitialDraft } from './initialDraft';

/** Everything in the form that can change the address, or its time zone. */
interface AddressInputs {
  typed: TypedAddress;
  positions: Position[];
  outcome: Outcome | null;
}

interface AddressTrackerOptions {
  initial: InitialDraft;
  randomId(): string;
  planUnder(basis: Basis, outcome: Outcome | null): FormPlan;
}

type Decision = Pick<AddressState, 'basis' | 'source' | 'doubt'>;

export type AddressTracker = ReturnType<typeof createAddressTracker>;

const isCurrent = ({ status }: ListedAddress) => status !== 'removed';

/** A poor fix that a good one has replaced somewhere else has moved too. */
const hasMovedFrom = (old: Fix | null, fix: Fix | null) =>
  fix !== null && !(old && isSameSpot({ ...old, accuracyM: 0 }, fix));

/** Works out the attempt's address: the server's choice, or else the fix's. */
export function createAddressTracker(options: AddressTrackerOptions) {
  const { initial, randomId, planUnder } = options;
  const { basis: opened, addressSource: storedSource } = initial.draft;
  const makeBasis = createBasisMaker(initial.draft);
  const storedId = storedSource === 'typed' ? opened.addressId : null;
  let newId: string | undefined;
  let known: KnownJob | undefined;
  /** Null while the address follows the fix, which an edit's never does. */
  let choice: (Pick<Decision, 'source'> & { address: AttemptAddress }) | null =
    initial.mode === 'edit' ||
    storedSource === 'chosen' ||
    isTypingAddress(storedSource)
      ? { source: storedSource, address: opened }
      : null;
  let form: Omit<AddressInputs, 'typed'> = initial.draft;
  let lastInputs: readonly unknown[] = [];
  let state = storedAddressState(initial.draft);
  /** The fix when the address stopped following it. Undefined after a choice. */
  let settledFix: Fix | null | undefined;

  /** The chosen visit, whose fix depends on the accuracy that the rules ask for. */
  function visitUnder(basis: Basis): PlaceAndTime {
    const { fix, attemptedAt, createdAt } = initial.draft;
    if (initial.mode === 'edit') return { fix, at: attemptedAt };
    const limitM = planUnder(basis, form.outcome).maxAccuracyM.value;
    const visit = chosenVisit(findVisits(form.positions, limitM));
    return visit ?? { fix: null, at: createdAt };
  }

  /** An office's edit of these raises a question, and never replaces them unasked. */
  const snapshots = () =>
    [...(state.source === 'unsure' ? [] : [state.basis]), opened].filter(
      (basis) => !wasAddedAtTheDoor(basis)
    );

  const basisAt = (address: AttemptAddress) =>
    makeBasis(address, visitUnder(state.basis), known, snapshots());

  function list() {
    const remembered: AttemptAddress[] = snapshots();
    if (choice && !isTypingAddress(choice.source))
      remembered.push(choice.address);
    // Once saved, this attempt's own address is among those of unsent attempts.
    const doorAddresses = (known?.doorAddresses ?? []).filter(
      ({ addressId }) => addressId !== storedId && addressId !== newId
    );
    return listAddresses(known && { ...known, doorAddresses }, remembered);
  }

  /** The office has edited or removed the address, and the server is asked about it. */
  const isAwaitingAnswer = () =>
    !known ||
    (state.source !== 'unsure' &&
      !wasAddedAtTheDoor(state.basis) &&
      !findAddress(known.job, state.basis));

  function fromFix(current: ListedAddress[]): Decision {
    const proposeUnder = (basis: Basis) =>
      proposeAddress(current, visitUnder(basis).fix);
    const proposal = !isAwaitingAnswer() && proposeUnder(state.basis);
    if (!proposal) return state;
    const basis = basisAt(proposal.address);
    // Its rules can pick another fix of the visit, and the two must agree.
    const second =
      basis.rules === state.basis.rules ? proposal : proposeUnder(basis);
    if (second?.address !== proposal.address) {
      return { basis: state.basis, source: 'unsure', doubt: 'equallyNear' };
    }
    const { doubt } = second;
    const sureSource = current.length > 1 ? 'nearest' : undefined;
    return { basis, doubt, source: doubt ? 'unsure' : sureSource };
  }

  function fromText(typed: TypedAddress, listed: ListedAddress[]): Decision {
    const address = toDoorAddress(typed, (newId ??= randomId()));
    const match = listed.find((it) => sameAddress(it, address));
    if (match)
      return { basis: basisAt(match), source: 'recognized', doubt: null };
    // Another unsent attempt may share the stored id, so other words get a new one.
    if (storedId && sameAddress(opened, address)) address.addressId = storedId;
    return { basis: basisAt(address), source: 'typed', doubt: null };
  }

  function decide(typed: TypedAddress, listed: ListedAddress[]): Decision {
    if (!choice) return fromFix(listed.filter(isCurrent));
    if (isTypingAddress(choice.source)) return fromText(typed, listed);
    return {
      basis: basisAt(choice.address),
      source: choice.source,
      doubt: null,
    };
  }

  function derive(typed: TypedAddress): AddressState {
    const listed = replaceEqualDeep(state.listed, list());
    const current = listed.filter(isCurrent);
    const { basis, source, doubt } = decide(typed, listed);
    const { fix } = visitUnder(basis);
    const isFollowing = !choice && !isAwaitingAnswer();
    if (isFollowing || settledFix === undefined) settledFix = fix;
    const hasMoved = hasMovedFrom(settledFix, fix);
    const proposal = proposeAddress(current, fix);
    const isAtAnother =
      proposal?.isAtPin &&
      !proposal.doubt &&
      !sameAddress(proposal.address, basis);
    const status = listed.find((it) => sameAddress(it, basis))?.status;
    const isUnchanged = replaceEqualDeep(state.basis, basis) === state.basis;
    return {
      basis: isUnchanged ? state.basis : basis,
      source,
      doubt,
      listed,
      hasSeveral: current.length > 1,
      isRuledOut: source !== 'unsure' && status === 'ruledOut',
      isFarFromAll: fix !== null && isFarFromAll(listed, fix),
      atFix:
        isAtAnother && (hasMoved || !isAwaitingAnswer())
          ? proposal.address
          : null,
      isContradicted: !!isAtAnother && hasMoved,
    };
  }

  return {
    get: () => state,
    setJob(next: KnownJob) {
      known = next;
    },
    /** Null is somewhere else, which the server types. */
    choose(address: AttemptAddress | null) {
      settledFix = undefined;
      choice = address
        ? { source: 'chosen', address }
        : { source: 'typed', address: state.basis };
    },
    /** Does nothing for a keystroke in any other field. */
    update({ typed, positions, outcome }: AddressInputs) {
      const inputs = [
        known,
        choice,
        positions,
        outcome,
        ...Object.values(typed),
      ];
      if (keepIfSame(lastInputs, inputs) === lastInputs) return;
      lastInputs = inputs;
      form = { positions, outcome };
      state = derive(typed);
    },
    doRulesDiffer: () =>
      new Set(
        state.listed.map(
          (it) => known && rulesKeyAt(known.rules, known.job, it)
        )
      ).size > 1,
    /** The likeliest address of the attempt, were it this visit. */
    addressAt({ fix }: PlaceAndTime): AttemptAddress {
      if (choice || isAwaitingAnswer()) return state.basis;
      const { address } =
        proposeAddress(state.listed.filter(isCurrent), fix) ?? {};
      return address && !sameAddress(address, state.basis)
        ? address
        : state.basis;
    },
  };
}
