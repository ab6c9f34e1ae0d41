import type { User } from '@psf/core';

import type { ApiError } from '@/lib/api/apiError';

/** Why the last user's token was erased. */
export const REVOKE_REASONS = ['signedOut', 'expired', 'deactivated'] as const;
export type RevokeReason = (typeof REVOKE_REASONS)[number];

/** Why Skip is unavailable. */
export type SkipBlocker =
  'noSession' | 'otherEmail' | 'wrongPassword' | RevokeReason;

/** Someone who has unsent attempts on this phone. */
export interface WaitingUser {
  id: string;
  /** Null if the phone no longer knows it. Releases up to 1.2.0 kept only the last. */
  email: string | null;
  count: number;
}

type SessionEnding =
  | { reason: 'expired' | 'newPassword' | 'otherTab' }
  | { reason: 'deactivated'; waitingCount: number };

interface SignInError {
  cause: 'wrongCredentials' | 'tooManyLogins' | 'refused' | 'storage';
  /** The backend's own words, when it gave any. */
  message: string | null;
}

export interface AuthState {
  phase: 'signedOut' | 'loginSync' | 'ready';
  /** Null while signed out. */
  user: User | null;
  lastEmail: string;
  /** Who may come back in with one tap. */
  continueAs: User | null;
  /** Whose token is kept, so that the background task may send their attempts. */
  cachedUserId: string | null;
  /** Empty unless signed out. */
  waiting: WaitingUser[];
  /** Why the last session ended unasked, or that a deactivated user was refused. */
  ending: SessionEnding | null;
  /** Sign in, Continue or Skip is under way. */
  isSigningIn: boolean;
  signInError: SignInError | null;
  /** Null when closed. It opens over both Sign-in and the login sync. */
  skipDialog: { blocker: SkipBlocker | null } | null;
  /** The dialog is back because Retry failed too. */
  hasRetried: boolean;
}

export const SIGNED_OUT: AuthState = {
  phase: 'signedOut',
  user: null,
  lastEmail: '',
  continueAs: null,
  cachedUserId: null,
  waiting: [],
  ending: null,
  isSigningIn: false,
  signInError: null,
  skipDialog: null,
  hasRetried: false,
};

/** Null for a failure that opens the skip dialog, or that ends a session. */
export function signInErrorOf(error: ApiError): SignInError | null {
  const { kind, problem, message } = error;
  if (
    problem?.code === 'wrongCredentials' ||
    problem?.code === 'tooManyLogins'
  ) {
    return { cause: problem.code, message };
  }
  return kind === 'refused' ? { cause: 'refused', message } : null;
}
