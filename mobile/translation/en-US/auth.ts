export default {
  headline: 'Every attempt, on the record.',
  email: 'Email',
  password: 'Password',
  signIn: 'Sign in',
  continueAs: 'Continue as {{name}}',
  error: {
    wrongCredentials: 'Wrong email or password',
    storage: 'This device’s storage could not be read. Nothing was erased.',
  },
  waiting: 'Nothing is sent until {{email}} signs in.',
  waitingCached: 'Sign in as {{email}} to send now.',
  waitingUnnamed:
    'Saved by someone who used this device earlier. Nothing is sent until they sign in.',
  expired: 'Your session has ended',
  expiredDetail: 'Sign in again. Your unsent attempts and drafts are kept.',
  newPassword: 'Your password has probably changed',
  newPasswordDetail:
    'Sign in with the new one. Your unsent attempts and drafts are kept.',
  otherTab: 'Your session was closed in another tab',
  otherTabDetail: 'Sign in to go on. Your unsent attempts and drafts are kept.',
  deactivated: 'This account has been deactivated',
  deactivatedDetail_zero: 'Ask the office to reactivate it.',
  deactivatedDetail_one:
    '1 attempt waits on this device. The office must reactivate you before it can be sent.',
  deactivatedDetail_other:
    '{{count}} attempts wait on this device. The office must reactivate you before they can be sent.',
  lostAccount: {
    title: '{{work}} from your earlier account',
    waiting: 'None of this reaches the office until you accept it.',
    attempts_one: '1 attempt',
    attempts_other: '{{count}} attempts',
    drafts_one: '1 draft',
    drafts_other: '{{count}} drafts',
    both: '{{attempts}} and {{drafts}}',
    question: 'Is this your work?',
    message:
      '{{name}} ({{email}}) saved {{work}} on this device, under an account that the office no longer has. Accept only if that was you: attempts are sent in your name.',
    accept: 'Accept',
    later: 'Not now',
    done: 'Moved to your account',
    draftExists:
      'A draft is for a job where you have begun another. Save or discard that one, then accept again. The rest was moved.',
    storage:
      'This device could not store all of it. Nothing was lost. Free some space, then accept again.',
  },
  skip: {
    title: 'Server unavailable. Skip sync and work offline?',
    skip: 'Skip',
    back: 'Back to sign-in',
    retried: 'Tried again, and it is still unavailable.',
    possible:
      'You can work with the jobs on this device. Attempts are sent when the connection returns.',
    noSession:
      'Skip needs an earlier online sign-in on this device, and there is none.',
    signedOut:
      'You signed out on this device, so Skip needs you to sign in online again first.',
    expired:
      'Your session on this device has ended, so Skip needs you to sign in online again first.',
    deactivated:
      'The office deactivated this account. Once it is active again, Skip needs you to sign in online first.',
    otherEmail:
      'Skip works only for the last person who signed in on this device, and this email is not theirs.',
    wrongPassword:
      'Skip needs the password that you last signed in with, and this one does not match.',
  },
} as const;
