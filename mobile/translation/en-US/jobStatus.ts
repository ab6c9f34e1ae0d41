export default {
  section: 'Office',
  assignedTo: 'Assigned to',
  reason: 'Reason',
  reasonHint: 'Optional, for the timeline',
  close: {
    action: 'Close as non-served',
    title: 'Close as non-served?',
    detail:
      'It leaves the server’s open jobs at their next sync. You can reopen it.',
    confirm: 'Close job',
    done: 'Job closed as non-served',
  },
  cancel: {
    action: 'Cancel job',
    title: 'Cancel this job?',
    detail:
      'The server learns of it at their next sync, so call them if it is urgent. Its attempts are kept.',
    confirm: 'Cancel job',
    done: 'Job cancelled',
  },
  reopen: {
    action: 'Reopen job',
    title: 'Reopen this job?',
    detail:
      'It returns to the server’s open jobs at their next sync. Its attempts are kept.',
    confirm: 'Reopen',
    done: 'Job reopened',
  },
  setAside: {
    action: 'Reopen job',
    title: 'Set this service aside?',
    detail:
      'Reopen the job if the service happened but must be made again, as when a court quashes it. The attempt stays on the record, and you can mark the job served again.\n\nIf the service was recorded by mistake, void that attempt instead.',
    confirm: 'Reopen',
    done: 'Job reopened, and its service set aside',
  },
  restore: {
    action: 'Mark as served again',
    title: 'Mark this job as served again?',
    detail:
      'The service that was set aside counts again, and so does any mailing that it needs.',
    confirm: 'Mark as served',
    done: 'Job marked as served',
  },
  findAttempt: 'Find the attempt to void',
  refused: 'Nothing was changed',
  becameServed: 'This job is now served',
  becameServedDetail:
    'It has a service that still stands, so it became served, not open. If it must be served again, reopen it once more.',
} as const;
