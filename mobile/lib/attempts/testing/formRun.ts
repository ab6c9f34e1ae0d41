import { isDeepStrictEqual } from 'node:util';
import { vi } from 'vitest';

import { settle } from '@/testing/testPhone';

import { ensure } from './ensure';
import { FormEntries, claimOf } from './formEntries';
import { checkSaved } from './formInvariants';
import { openAt, streetsOf } from './formPlaces';

const MAX_PRESSES = 12;

/** One form from opening to Save, through kills, edits and Save's questions. */
export class FormRun extends FormEntries {
  /** The last answer to "Where and when did this attempt happen?". */
  choice = null;
  questions = new Set();

  static async start(setting) {
    const { phoneZone, openedAt } = setting;
    vi.clearAllTimers().stubEnv('TZ', phoneZone).setSystemTime(openedAt);
    const form = await openAt(setting);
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
    const { addressSource: source } = this.form.state.draft;
    this.saves.push({ body: this.form.saved, entered: this.entered, source });
  }

  async pressSave() {
    await this.press((await this.reachForm()).controller.save);
  }

  async askWhichVisit() {
    if (this.saves.length > 0 || this.form.state.visits.length < 2) return;
    (await this.reachForm()).controller.askWhichVisit();
  }

  /** The choice also sets the address, and with it the zone and the rules. */
  async chooseVisitAndAddress(index) {
    const { addressLine } = this.form.controller.addressAt(this.choice);
    const answered = this.form.chooseVisit(index);
    await this.press(() => answered);
    ensure(
      !this.isSaved || this.form.saved.basis.addressLine === addressLine,
      'Address: not the one that the chosen visit showed'
    );
  }

  async answerQuestion(pick) {
    const { controller, state, chooseVisit } = this.form;
    const { question, draft } = state;
    if (question?.kind === 'whichVisit') {
      const index = pick % question.visits.length;
      this.choice = question.visits[index];
      if (streetsOf(this.setting).length > 1 || !this.place.pin)
        return this.chooseVisitAndAddress(index);
      const { fix, at } = this.choice;
      const attemptedAt = draft.isTimeEdited ? draft.attemptedAt : at;
      // The choice also shows whether the attempt goes without a position.
      const others = draft.exceptions.filter(({ kind }) => kind !== 'noGps');
      const exceptions = fix ? others : [claimOf('noGps'), ...others];
      const shown = { fix, attemptedAt, exceptions };
      await this.press(() => chooseVisit(index), shown);
    } else if (question?.kind === 'whichAddress') {
      const streets = streetsOf(this.setting);
      const street = streets[pick % streets.length];
      this.note({ street });
      const answered = this.form.chooseAddress(street);
      await this.press(() => answered);
    } else if (question?.kind === 'warnings') {
      await this.press(() => controller.save({ isConfirmed: true }));
    } else if (question && pick < 4) {
      controller.acceptLowAccuracy();
      await this.press(controller.save);
    } else if (question) await this.refresh();
  }

  async solve({ part, code, field }, pick) {
    if (part === 'address') return;
    if (part === 'typedAddress') return this.typeAddress(0);
    // An edit takes no fix, so only the saved address can excuse the lack of one.
    if (part === 'fix' && this.saves.length > 0) return this.abandonEdit();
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
        for (const problem of problems) {
          const isLeft = this.form.state.problems.some(
            (it) => it.name === problem.name
          );
          if (isLeft) await this.solve(problem, pick);
        }
        await this.pressSave();
      }
    }
  }
}
