export default {
  title: 'Settings',
  role: { server: 'Process server', coordinator: 'Coordinator' },
  history: 'Download attempt history',
  historyHint: 'Off gives faster login',
  historyAwaited: 'Not downloaded yet. It needs a sync, with a connection.',
  historyTooLarge:
    'It does not fit on this device. Turn this off to stop downloading it at each sync.',
  lastSync: 'Last sync',
  synced: 'Up to date',
  lock: 'Lock',
  lockHint:
    'Lock keeps your jobs on this device, and opens with your password even offline. Unsent attempts may wait until you return.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutDetail:
    'Your jobs are removed from this device, and signing in again needs a connection.',
  pending_one: '1 attempt is still pending',
  pending_other: '{{count}} attempts are still pending',
  pendingDetail:
    'Unsent work stays on this device, and reaches the office only after you sign in here again.',
  password: {
    title: 'Change password',
    hint: 'Signs you out on your other devices.',
    current: 'Current password',
    next: 'New password',
    rule: 'At least {{count}} characters',
    changed: 'Password changed',
    unconfirmed: 'Your password may have changed',
    unconfirmedDetail:
      'The office’s answer did not arrive. The app will ask again when it has a connection. If you have to sign in, try the new password first.',
  },
} as const;
