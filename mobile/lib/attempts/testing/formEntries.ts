import { MINUTE } from '@/testing/simulation/events';

import { HOME, NEW_STREET, streetsOf, textFieldsOf } from './formPlaces';
import { FormWorld, doorTime } from './formWorld';
import { JOB } from './openForm';

export const claimOf = (kind) => ({ kind, statement: `Statement of ${kind}` });

const WHOLE_ADDRESS = {
  addressLine: NEW_STREET,
  city: JOB.city,
  addressKind: 'home',
};
const TYPED_ADDRESSES = [
  WHOLE_ADDRESS,
  { ...WHOLE_ADDRESS, county: JOB.county },
  { ...WHOLE_ADDRESS, county: '' },
  { addressLine: '77 E', city: '' },
  { addressLine: HOME.toUpperCase(), city: JOB.city },
  {},
];

/** A server at one form. It keeps its own record of all that they enter. */
export class FormEntries extends FormWorld {
  entered = {
    ...{ outcome: null, answers: {}, notes: '', photos: [], time: null },
    // `street` is null while the address follows the fix, and empty for a typed one.
    ...{ street: null, typed: { county: '' }, hazard: undefined },
  };
  firstInput = null;
  hasTakenPhoto = false;
  saves = [];
  typedCount = 0;

  get isSaved() {
    return this.form.state.saveStatus === 'saved';
  }

  async reopen(open) {
    this.form.controller.stopGps();
    this.form = await open();
    this.opening += 1;
  }

  /** Goes back from a question, or opens a saved attempt to edit it. */
  async reachForm() {
    if (this.isSaved) await this.reopen(this.form.edit);
    if (this.form.state.question) this.form.controller.dismissQuestion();
    return this.form;
  }

  note(change) {
    this.firstInput ??= this.now();
    this.entered = { ...this.entered, ...change };
  }

  async enter(change) {
    const form = await this.reachForm();
    this.note(change);
    return form;
  }

  async chooseOutcome(outcome) {
    const form = await this.enter({ outcome });
    await form.setValue('outcome', outcome);
    if (outcome !== 'nonservice') return;
    await form.setValue('nonServiceReason', 'noAnswer');
  }

  typeAnswer(pick) {
    const shown = textFieldsOf(this.entered.outcome, this.place.rule);
    return this.type(shown[pick] ?? 'notes');
  }

  async type(field) {
    const { outcome, answers } = this.entered;
    this.typedCount += 1;
    const text =
      field === 'personServed' && this.setting.isNameRight
        ? JOB.recipientName
        : `Text ${this.typedCount}, under ${outcome}`;
    const own = { ...answers[outcome], [field]: text };
    const form = await this.enter(
      field === 'notes'
        ? { notes: text }
        : { answers: { ...answers, [outcome]: own } }
    );
    await form.answer(field, text);
  }

  async servePerson() {
    await this.chooseOutcome('personal');
    await this.type('personServed');
  }

  async takePhoto() {
    const form = await this.enter();
    await form.takePhoto();
    const photo = { ...this.now(), id: form.state.draft.photos.at(-1).id };
    await this.enter({ photos: [...this.entered.photos, photo] });
    this.hasTakenPhoto = true;
  }

  async removePhoto(pick) {
    const { photos } = this.entered;
    const photo = photos[pick % photos.length];
    if (!photo) return;
    const kept = photos.filter((it) => it !== photo);
    await (await this.enter({ photos: kept })).controller.removePhoto(photo.id);
  }

  async refresh() {
    if (this.saves.length > 0) return;
    (await this.reachForm()).controller.refreshFix();
  }

  async toggleException(kind) {
    const { state, controller } = await this.reachForm();
    if (!state.offeredExceptions.includes(kind)) return;
    const form = await this.enter();
    if (state.draft.exceptions.some((it) => it.kind === kind)) {
      controller.claimException(kind, false);
    } else await form.claim(kind, claimOf(kind).statement);
  }

  async typeMinutesAgo(minutes) {
    const time = Date.now() - minutes * MINUTE;
    const text = doorTime(time, this.place.zone);
    if (this.form.state.draft.attemptedAt.startsWith(text)) return;
    (await this.enter({ time })).controller.setLocalTime(text);
  }

  async pickAddress(pick) {
    const street = streetsOf(this.setting)[pick % 4] ?? '';
    await (await this.enter({ street })).chooseAddress(street);
  }

  async typeAddress(pick) {
    const parts = TYPED_ADDRESSES[pick];
    const typed = { ...this.entered.typed, ...parts };
    const form = await this.enter({ street: '', typed });
    await form.chooseAddress('');
    await form.typeAddress(parts);
  }

  async reportHazard() {
    const hazard = `Hazard ${(this.typedCount += 1)}`;
    await (await this.enter({ hazard })).setValue('hazard', hazard);
  }
}
