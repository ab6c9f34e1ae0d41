export default {
  title: 'Syncing',
  sync: 'Sync',
  leave: 'Open jobs while it syncs',
  step: {
    uploads: 'Upload attempts and photos',
    jobs: 'Download jobs',
    rules: 'Download rules',
    history: 'Download attempt history',
  },
  stepStatus: {
    waiting: 'Waiting',
    running: 'In progress',
    done: 'Done',
    failed: 'Not finished',
  },
  countOf: '{{done}} of {{total}}',
  notSynced: 'Not synced',
  failed: 'Sync failed',
  failure: {
    unavailable: 'The office could not be reached.',
    unauthorized: 'Sign in again.',
    refused: 'The office refused the request.',
    storage: 'This device’s storage may be full.',
  },
  lastSync: 'Last sync: {{time}}',
  never: 'Never',
  rulesWaiting: 'New rules are waiting',
  rulesWaitingDetail: 'Attempts follow the old ones until you sync.',
  historyTooLarge: 'Attempt history is too large to store',
  historyTooLargeDetail: 'Each job’s history needs a connection.',
  newRole: {
    server: 'You are now a process server',
    coordinator: 'You are now a coordinator',
  },
  state: {
    pending: 'Pending',
    uploading: 'Uploading',
    synced: 'Synced',
    failed: 'Failed',
    inReview: 'Sent for review',
  },
  unsent: {
    title: 'Unsent attempts',
    count_one: '1 unsent attempt',
    count_other: '{{count}} unsent attempts',
    failedCount_one: '1 needs your attention',
    failedCount_other: '{{count}} need your attention',
    editCount_one: '1 is not sent until you finish or discard its edit',
    editCount_other:
      '{{count}} are not sent until you finish or discard their edits',
    empty: 'No attempts are waiting to be sent',
    unreadable_one: '1 stored record cannot be read',
    unreadable_other: '{{count}} stored records cannot be read',
    unreadableDetail:
      'Nothing was erased. Tell the office, and do not remove the app.',
  },
  attempt: {
    offline: 'Saved on this device. It is sent when the connection returns.',
    queued: 'Saved on this device, and waiting its turn.',
    kept: 'The attempt is still saved on this device.',
    nextRetry: 'Next try at {{time}}.',
    locked:
      'The office may already have it, so it cannot be edited or deleted.',
    resend:
      'The office went back to an earlier backup, so this attempt is being sent again.',
    cause: {
      unavailable: 'The office could not be reached.',
      storage: 'This device’s storage may be full.',
      refused: 'The office refused it.',
      photoMissing: 'A photo is no longer on this device.',
      photoRefused: 'The office refused a photo.',
    },
    sendWithout: 'Send without that photo',
    sendWithoutTitle: 'Send without that photo?',
    sendWithoutDetail:
      'The office will see a flag that says a photo is missing.',
    send: 'Send',
    deleteTitle: 'Delete this attempt?',
    deleteDetail:
      'The office does not have it. The record and its photos will be erased for good.',
    deleted: 'Attempt deleted',
  },
  review: {
    send: 'Send for review',
    sendTitle: 'Send this attempt for review?',
    sendDetail:
      'The office gets it as it is, with its photos, and decides where it belongs. You cannot edit or delete it afterwards.',
    count_one: '1 attempt was sent for review',
    count_other: '{{count}} attempts were sent for review',
    received:
      'The office has it, but it could not be added to its job. A coordinator decides where it belongs, and there is nothing more for you to do.',
    dismiss: 'Dismiss',
  },
  edit: {
    title: 'You have an unfinished edit',
    detail: 'This attempt is not sent until you save the edit or discard it.',
    resume: 'Resume edit',
    discard: 'Discard edit',
    discardTitle: 'Discard this edit?',
    discardDetail_zero:
      'Your changes will be erased for good. The attempt will be sent as it was last saved.',
    discardDetail_one:
      'Your changes and 1 new photo will be erased for good. The attempt will be sent as it was last saved.',
    discardDetail_other:
      'Your changes and {{count}} new photos will be erased for good. The attempt will be sent as it was last saved.',
  },
} as const;
