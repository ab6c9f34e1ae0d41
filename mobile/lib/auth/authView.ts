import { replaceEqualDeep } from '@tanstack/react-query';

import type { User } from '@psf/core';

import type { Session } from '@/lib/session/session';
import { Observable } from '@/lib/storage/observable';

import { type AuthState, SIGNED_OUT } from './authState';
import type { OfflineCredentials } from './offlineCredentials';
import type { OutboxOwners } from './outboxOwners';

/** What the screens watch: the session, and the state of signing in. */
export class AuthView {
  readonly state = new Observable(SIGNED_OUT);
  /** An ended session stays here, inert, for screens that are still closing. */
  readonly session = new Observable<Session | null>(null);
  private readonly credentials: OfflineCredentials;
  private readonly owners: OutboxOwners;

  constructor(credentials: OfflineCredentials, owners: OutboxOwners) {
    this.credentials = credentials;
    this.owners = owners;
  }

  get activeSession() {
    const session = this.session.get();
    return session && !session.hasEnded ? session : null;
  }

  showSignIn(change: Partial<AuthState> = {}) {
    this.state.set({ ...SIGNED_OUT, ...this.signInState(), ...change });
  }

  refreshSignIn() {
    if (!this.activeSession) this.state.patch(this.signInState());
  }

  showSession({ user, hasEnded }: Session, phase: AuthState['phase']) {
    if (hasEnded) return;
    this.state.set({ ...SIGNED_OUT, phase, user, lastEmail: user.email });
  }

  /** Follows a change to the signed-in user. False if this is no such change. */
  showUser(user: User) {
    const session = this.activeSession;
    if (session?.user.id !== user.id) return false;
    if (replaceEqualDeep(session.user, user) === session.user) return false;
    session.user = user;
    this.state.patch({ user });
    return true;
  }

  private signInState() {
    const { lastUser, cachedSession, recentSession } = this.credentials;
    return {
      lastEmail: lastUser?.email ?? '',
      continueAs: recentSession?.user ?? null,
      cachedUserId: cachedSession?.user.id ?? null,
      waiting: this.owners.waiting(lastUser),
    };
  }
}
