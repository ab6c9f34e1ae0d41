import { Mutex } from 'async-mutex';

import type { PasswordChange, SignInResult } from '@psf/core';

import { ApiError, NotDeliveredError, isUnconfirmed } from '@/lib/api/apiError';
import { type Session, apiForToken } from '@/lib/session/session';
import { Observable } from '@/lib/storage/observable';

import type { AuthParts } from './authParts';
import type { Verifier } from './sessionStorage';

interface SentChange {
  session: Session;
  /** In memory only, and only until the outcome is known. */
  password: string;
  /** Resolves once Skip takes the new password as well as the old. */
  verifier: Promise<Verifier>;
  isConfirmed: boolean;
}

/** Resolves to null if the backend answers 401. */
const unlessUnauthorized = <Value>(call: Promise<Value>) =>
  call.catch((error: ApiError) => {
    if (error.kind === 'unauthorized') return null;
    throw new ApiError('unavailable');
  });

/**
 * Changes the user's password. A change ends their token and its reply brings
 * another, so if that reply is lost, this signs in with the new password.
 */
export class PasswordChanger {
  /** Rises with each change that is confirmed, which can be long after Save. */
  readonly confirmedCount = new Observable(0);
  private readonly parts: AuthParts;
  private readonly mutex = new Mutex();
  private sent: SentChange | null = null;

  constructor(parts: AuthParts) {
    this.parts = parts;
    parts.view.state.subscribe(() => {
      if (this.sent?.session.hasEnded) this.stopWaiting(this.sent);
    });
  }

  /** Rejects with an `ApiError`, which `isUnconfirmed` if it may have changed. */
  async change(change: PasswordChange) {
    const session = this.parts.view.activeSession;
    if (!session) throw new ApiError('unauthorized');
    const earlier = this.sent;
    // Asking first means that a backend which is simply down leaves no doubt.
    await session.api.whoAmI().catch((error: ApiError) => {
      if (error.kind !== 'unavailable') throw error;
      throw earlier ? new ApiError('unavailable') : new NotDeliveredError();
    });
    if (earlier?.isConfirmed && earlier.password === change.newPassword) return;
    await this.mutex.runExclusive(() =>
      this.parts.credentials.whileReplacingToken(() =>
        this.send(session, change)
      )
    );
  }

  /** Asks again about a change whose outcome is not known. It never rejects. */
  async settle() {
    await Promise.allSettled([this.askAgain()]);
  }

  private async send(session: Session, change: PasswordChange) {
    const { device, credentials } = this.parts;
    const sent = {
      session,
      password: change.newPassword,
      verifier: credentials.expectPassword(session.user, change),
      isConfirmed: false,
    };
    this.sent = sent;
    session.recoverToken = () => this.askAgain();
    const result = await apiForToken(device, session.token)
      .changePassword(change)
      .catch((error: ApiError) => error);
    if (!(result instanceof Error)) return this.confirm(sent, result);
    if (isUnconfirmed(result)) {
      await this.findOut(sent);
      // It is asked about once more, in case the request is only late.
      if (!sent.isConfirmed) throw new NotDeliveredError();
      return;
    }
    this.stopWaiting(sent);
    await this.keepOldPassword(sent);
    throw result;
  }

  private askAgain() {
    return this.mutex.runExclusive(async () => {
      const { sent } = this;
      if (!sent) return;
      await this.parts.credentials.whileReplacingToken(() =>
        this.findOut(sent)
      );
      this.stopWaiting(sent);
    });
  }

  /** Rejects if the backend cannot be asked. */
  private async findOut(sent: SentChange) {
    const { device } = this.parts;
    const { session, password } = sent;
    const { email } = session.user;
    const api = apiForToken(device, session.token);
    // Trying the token first spends none of the user's allowed wrong passwords.
    const hasTokenEnded = !(await unlessUnauthorized(api.whoAmI()));
    const signedIn =
      hasTokenEnded &&
      (await unlessUnauthorized(api.signIn({ email, password })));
    await (signedIn && signedIn.user.id === session.user.id
      ? this.confirm(sent, signedIn)
      : this.keepOldPassword(sent));
  }

  private async confirm(sent: SentChange, { token }: SignInResult) {
    const { credentials, revoker } = this.parts;
    const { session } = sent;
    const oldToken = session.token;
    session.token = token;
    sent.isConfirmed = true;
    this.stopWaiting(sent);
    const verifier = await sent.verifier;
    if (credentials.cachedSession?.token === oldToken) {
      await credentials.changeSecrets({ token, verifier, nextVerifier: null });
    } else if (session.hasEnded) {
      // The user has signed out meanwhile, so nobody will use the new token.
      void revoker.add(token).then(() => revoker.send());
    }
    this.confirmedCount.set(this.confirmedCount.get() + 1);
  }

  private async keepOldPassword({ session, verifier }: SentChange) {
    const { credentials } = this.parts;
    await verifier;
    if (credentials.cachedSession?.token !== session.token) return;
    await credentials.changeSecrets({ nextVerifier: null });
  }

  private stopWaiting(sent: SentChange) {
    sent.session.recoverToken = null;
    if (this.sent === sent) this.sent = null;
  }
}
