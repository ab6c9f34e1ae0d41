const GUESSES_PER_EMAIL = 10;
/** Higher, since a whole office can share one address. */
const GUESSES_PER_ADDRESS = 100;
/** Guesses after an email's first. The rest are kept for colleagues' first tries. */
const REPEATS_PER_ADDRESS = 50;
/** First tries must end too, or a whole list of leaked passwords could be tried. */
const EMAILS_PER_ADDRESS = 500;

export interface Guess {
  /** What is being guessed: an account's password, or an email that has none. */
  target: string;
  hasAccount: boolean;
  /** The caller has shown that they hold one of the account's sessions. */
  hasSession: boolean;
}

/** One address's wrong passwords. docs/api.md states the limits. */
export class GuessCounts {
  private readonly byTarget = new Map<string, number>();
  private total = 0;
  private atAccounts = 0;

  /** From here on every failure is answered alike, whether it was checked or not. */
  get isExhausted() {
    return this.total >= GUESSES_PER_ADDRESS;
  }

  /** Whether the password may be checked. */
  allows({ target, hasSession }: Guess) {
    const earlier = this.byTarget.get(target) ?? 0;
    if (earlier >= GUESSES_PER_EMAIL) return false;
    if (hasSession) return true;
    if (this.isExhausted) {
      return (
        earlier === 0 &&
        this.atAccounts < GUESSES_PER_ADDRESS &&
        this.byTarget.size < EMAILS_PER_ADDRESS
      );
    }
    const repeats = this.total - this.byTarget.size;
    return earlier === 0 || repeats < REPEATS_PER_ADDRESS;
  }

  add({ target, hasAccount }: Guess, step: 1 | -1) {
    const count = (this.byTarget.get(target) ?? 0) + step;
    if (count > 0) this.byTarget.set(target, count);
    else this.byTarget.delete(target);
    this.total += step;
    if (hasAccount) this.atAccounts += step;
  }
}
