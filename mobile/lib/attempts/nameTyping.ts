import { type Draft, foldedKey, isAnswerTo } from '@psf/core';

import { Observable } from '@/lib/storage/observable';

export const NAME_FIELD = 'personServed';

const PAUSE_MS = 2000;
/** A warning that came at once would move the control that is being tapped. */
const AFTER_BLUR_MS = 300;

type Answers = Pick<Draft, 'answers'>;

const nameIn = ({ answers }: Answers) =>
  answers.find(isAnswerTo(NAME_FIELD, 'personal'))?.value ?? '';

/** Knows when the name of the person served is half typed, and so cannot be judged. */
export function createNameTyping(draft: Draft) {
  const state = new Observable(false);
  const recipientKey = foldedKey(draft.basis.recipientName);
  let name = nameIn(draft);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function set(isTyping: boolean, forMs?: number) {
    clearTimeout(timer);
    if (forMs) timer = setTimeout(() => set(false), forMs);
    if (isTyping !== state.get()) state.set(isTyping);
  }

  return {
    state,
    /** Takes every input. A warning that already shows stays while it is put right. */
    noteInput(values: Answers, isWarned: boolean) {
      const before = name;
      name = nameIn(values);
      if (name === before || isWarned) return set(false);
      const mayBecomeRight = recipientKey.startsWith(foldedKey(name));
      set(true, mayBecomeRight ? undefined : PAUSE_MS);
    },
    leaveField() {
      if (state.get()) set(true, AFTER_BLUR_MS);
    },
    finish: () => set(false),
  };
}
