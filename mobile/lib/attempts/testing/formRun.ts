import { isDeepStrictEqual } from 'node:util';
import { vi } from 'vitest';

import { MINUTE } from '@/testing/simulation/events';
import { settle } from '@/testing/testPhone';

import { CENTRAL } from '../../../../core/testing/zones';
import { checkSaved, ensure } from './formInvariants';
import { FormWorld, doorTime } from './formWorld';
import { north, openBlank } from './openForm';

const TEXT_FIELDS = {
  personal: ['personServed', 'description'],
  substitute: ['personServed', 'vehicles'],
  posted: ['doorColor', 'vehicles'],
  nonservice: ['doorColor', 'newAddress'],
};
const MAX_PRESSES = 12;

const claimOf = (kind) => ({ kind, statement: `Statement of ${kind}` });

/** A server at one form. It keeps its own record of all that they enter. */
export class FormRun extends FormWorld {
  entered = { outcome: null, answers: {}, notes: '', photos: [], time: null };
  firstInput = null;
  hasTakenPhoto = false;
  /** The last answer to "Where and when did this attempt happen?". */
  choice = null;
  saves = [];
  questions = new Set();
  typedCount = 0;

  static async start(setting) {
    const { rule, pin, phoneZone, openedAt } = setting;
    vi.clearAllTimers().stubEnv('TZ', phoneZone).setSystemTime(openedAt);
    const form = await openBlank(rule, {
      lat: north(pin.metres),
      pinSource: pin.source,
      zoneOffsets: CENTRAL,
    });
    await form.phone.userStore.lastContact.set(Date.now());
    return new FormRun(setting, form);
  }

  async play(events) {
    for (const [name, value] of events) {
      this.wait(1000);
      await this[name](value);
      await settle();
    }
  }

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

  async enter(change) {
    const form = await this.reachForm();
    this.firstInput ??= this.now();
    this.entered = { ...this.entered, ...change };
    return form;
  }

  async chooseOutcome(outcome) {
    const form = await this.enter({ outcome });
    await form.setValue('outcome', outcome);
    if (outcome !== 'nonservice') return;
    await form.setValue('nonServiceReason', 'noAnswer');
  }

  typeAnswer(pick) {
    const own = TEXT_FIELDS[this.entered.outcome];
    const shown = own ? [...own, ...this.setting.rule.requiredFields] : [];
    return this.type(shown[pick] ?? 'notes');
  }

  async type(field) {
    const { outcome, answers } = this.entered;
    this.typedCount += 1;
    const text = `Text ${this.typedCount}, under ${outcome}`;
    const own = { ...answers[outcome], [field]: text };
    const form = await this.enter(
      field === 'notes'
        ? { notes: text }
        : { answers: { ...answers, [outcome]: own } }
    );
    await form.answer(field, text);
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
    const time = doorTime(Date.now() - minutes * MINUTE);
    if (this.form.state.draft.attemptedAt.startsWith(time)) return;
    (await this.enter({ time })).controller.setLocalTime(time);
  }

  async killAndResume(hasSignal) {
    const isUnchanged = isDeepStrictEqual(
      this.entered,
      this.saves.at(-1)?.entered
    );
    if (!this.firstInput || isUnchanged) return;
    await this.reopen(this.form.relaunchAndResume);
    await this.form.phone.setOffline();
    await this.form.phone.userStore.lastContact.set(this.lastContact);
    if (hasSignal) this.read(5);
  }

  async abandonEdit() {
    if (this.isSaved || this.saves.length === 0) return;
    await this.form.phone.outbox.discardEdit(this.form.saved.id);
    this.entered = this.saves.at(-1).entered;
    await this.reopen(this.form.edit);
  }

  /** Presses something that may store the attempt, and checks it if it does. */
  async press(button, choice = {}) {
    const shown = { ...this.form.state.draft, ...choice };
    await button();
    const { question, saveError } = this.form.state;
    ensure(!saveError, `Schema: ${saveError}`);
    if (question) this.questions.add(question.kind);
    if (!this.isSaved) return;
    checkSaved(this.form.saved, shown, this);
    this.saves.push({ body: this.form.saved, entered: this.entered });
  }

  async pressSave() {
    await this.press((await this.reachForm()).controller.save);
  }

  async askWhichVisit() {
    if (this.saves.length > 0 || this.form.state.visits.length < 2) return;
    (await this.reachForm()).controller.askWhichVisit();
  }

  async answerQuestion(pick) {
    const { controller, state, chooseVisit } = this.form;
    const { question, draft } = state;
    if (question?.kind === 'whichVisit') {
      const index = pick % question.visits.length;
      this.choice = question.visits[index];
      const { fix, at } = this.choice;
      const attemptedAt = draft.isTimeEdited ? draft.attemptedAt : at;
      // The choice also shows whether the attempt goes without a position.
      const others = draft.exceptions.filter(({ kind }) => kind !== 'noGps');
      const exceptions = fix ? others : [claimOf('noGps'), ...others];
      const shown = { fix, attemptedAt, exceptions };
      await this.press(() => chooseVisit(index), shown);
    } else if (question?.kind === 'warnings') {
      await this.press(() => controller.save({ isConfirmed: true }));
    } else if (question && pick < 4) {
      controller.acceptLowAccuracy();
      await this.press(controller.save);
    } else if (question) await this.refresh();
  }

  async solve({ part, code, field }, pick) {
    if (part === 'outcome') return this.chooseOutcome('nonservice');
    if (part === 'answer') return this.type(field);
    if (part === 'time') return this.typeMinutesAgo(5);
    if (part === 'fix') this.wait(30_000);
    if (code === 'imprecise') return;
    const kind = part === 'fix' ? 'noGps' : 'unsafePhoto';
    const isWilling = pick % 2 === 0 || this.saves.length > 0;
    if (isWilling && this.form.state.offeredExceptions.includes(kind)) {
      return this.toggleException(kind);
    }
    if (part === 'photos') return this.takePhoto();
    await this.refresh();
    this.read(5);
  }

  /** Does whatever the form asks for, until the attempt is saved. */
  async finish(pick) {
    for (let presses = 0; !this.isSaved; presses += 1) {
      ensure(presses < MAX_PRESSES, 'Stuck: Save never stores the attempt');
      const { question, problems } = this.form.state;
      // A choice with no position may lead nowhere, so later ones have a fix.
      const withFix = question?.visits?.findLastIndex(({ fix }) => fix) ?? 0;
      const answer = presses < 4 ? pick : Math.max(withFix, 0);
      if (question) await this.answerQuestion(answer);
      else {
        for (const problem of problems) await this.solve(problem, pick);
        await this.pressSave();
      }
    }
  }
}
