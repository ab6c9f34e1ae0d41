import type { CoordinatesProblem, Role } from '@psf/core';

export default {
  form: {
    required: 'Required',
    optional: 'Optional',
    oneEachLine: 'One on each line',
    check_zero: 'Check: {{fields}}',
    check_one: 'Check: {{fields}} and 1 more',
    check_other: 'Check: {{fields}} and {{count}} more',
    offline: 'Saving needs a connection',
    kept: 'What you typed stays here.',
    stale: 'Someone else changed this meanwhile',
    staleDetail:
      'The form now has their changes, except in fields that you changed. Check it, then save again.',
    typedSince: 'Your last changes are not saved yet',
    typedSinceDetail:
      'You made them while the rest was being saved. Save again.',
    stateFirst: 'Choose a state first',
    choicesOffline: 'The choices need a connection',
  },
  kept: {
    job: 'Unsaved job',
    rule: 'Unsaved rule',
    client: 'Unsaved client',
    user: 'Unsaved user',
    password: 'Unsaved password',
    voiding: 'Unsaved reason for voiding an attempt',
    detail: 'It was open when you were signed out.',
    resume: 'Resume',
    saved: 'Saved',
    resumed: 'Here is what you had typed. It is not saved yet.',
  },
  goBack: 'Go back',
  notDone: 'That did not go through',
  unknownOffline: 'Needs a connection',
  outdated: 'This list may be out of date',
  job: {
    add: 'New job',
    edit: 'Edit job',
    offline: 'Editing a job needs a connection',
    saved: 'Job saved',
    deleted: 'Job deleted',
    delete: 'Delete job',
    deleteTitle: 'Delete {{job}}?',
    deleteDetail:
      'It leaves the server’s list at their next sync. You cannot undo this.',
    deleteUnassigned: 'You cannot undo this.',
    undeletable: 'A job with attempts cannot be deleted.',
    section: {
      address: 'Address',
      assignment: 'Assignment',
      rules: 'Rules for this job',
    },
    wholeAddress: 'Or paste the whole address',
    unclearAddress: 'Put a comma before the city, or give only the street here',
    notADay: 'Give a real date, with its month, day and year',
    rulesPending: 'Choose a state, a county and a client to see them.',
  },
  zone: {
    fromPin: 'From the pin',
    namedFromPin: '{{zone}}, from the pin',
    lapsed: 'Reset for the new address',
    name: {
      eastern: 'Eastern',
      central: 'Central',
      mountain: 'Mountain',
      arizona: 'Arizona (no daylight saving)',
      pacific: 'Pacific',
      alaska: 'Alaska',
      aleutian: 'Western Aleutians',
      hawaii: 'Hawaii',
      atlantic: 'Puerto Rico and Virgin Islands',
      samoa: 'American Samoa',
      chamorro: 'Guam and Northern Marianas',
    },
  },
  pin: {
    pending: 'Appears once the address is complete',
    finding: 'Looking it up',
    none: 'No pin yet',
    renew: 'Look up again',
    hint: 'Optional, from a map app',
    zipCenter: {
      warning:
        'This is the middle of the ZIP code, often 1 to 3\u00a0km from the door. Paste exact coordinates below, or accept it.',
      accept: 'Use the ZIP center',
      fault: 'Paste exact coordinates, or accept the ZIP center',
    },
    oldCoordinates: {
      warning:
        'The address has changed, but these coordinates have not. Replace them, clear them to look the address up, or keep them.',
      accept: 'Keep these coordinates',
      fault: 'Replace, clear or keep the coordinates',
    },
    oldVisit: {
      warning:
        'The address has changed, but its pin is still where a server stood. Keep it only if this is the same place.',
      accept: 'Keep this pin',
      fault: 'Keep the pin, or look the address up again',
    },
    farAway: {
      warning:
        'These coordinates are more than {{km}}\u00a0km from this address. Check that they are this job’s.',
      accept: 'Keep these coordinates',
      fault: 'Replace, clear or keep the coordinates',
    },
    fault: {
      unreadable: 'Give latitude and longitude, such as 29.7604, -95.3698',
      outOfRange:
        'That is outside the United States. West longitudes need a minus sign.',
      swapped: 'Put the latitude first, then the longitude',
      shortLink:
        'A short link holds no coordinates. Open it, then copy the numbers or the full link.',
    } satisfies Record<CoordinatesProblem, string>,
  },
  incoming: {
    title: 'Incoming',
    subtitle: 'Refreshes by itself',
    empty: 'No attempts yet',
    emptyDetail: 'They appear here as servers send them.',
    offline: 'Incoming attempts need a connection',
    by: 'By {{name}}',
    older: 'Show older',
  },
  clients: {
    title: 'Clients',
    add: 'New client',
    rename: 'Rename client',
    name: 'Client name',
    empty: 'No clients yet',
    emptyDetail: 'Add the firms and people who send you papers.',
    offline: 'Clients need a connection',
    saved: 'Client saved',
  },
  users: {
    title: 'Users',
    add: 'New user',
    edit: 'Edit details',
    offline: 'Users need a connection',
    saved: 'User saved',
    you: 'You',
    deactivatedTag: 'Deactivated',
    deactivatedName: '{{name}} (deactivated)',
    coordinatorName: '{{name}} (coordinator)',
    label: {
      name: 'Name',
      email: 'Email',
      role: 'Role',
      password: 'Password',
    },
    role: {
      server: 'Server',
      coordinator: 'Coordinator',
    } satisfies Record<Role, string>,
    passwordHint: 'At least {{count}} characters',
    passwordDetail: 'No email is sent, so tell them their password yourself.',
    ownPassword: 'Change password',
    reset: 'Reset password',
    resetDetail:
      '{{name}} is signed out everywhere, and needs a connection to sign in again. Unsent attempts stay on their phone.',
    newPassword: 'New password',
    resetDone: 'Password reset',
    deactivate: {
      action: 'Deactivate',
      title: 'Deactivate {{name}}?',
      detail:
        'They are signed out at once. Attempts still waiting on their phone cannot be sent until you reactivate them, so ask them to sync first. Their jobs stay assigned to them.',
      done: 'User deactivated',
    },
    reactivate: {
      action: 'Reactivate',
      title: 'Reactivate {{name}}?',
      detail:
        'They can sign in with their password again, and send any attempts waiting on their phone.',
      done: 'User reactivated',
    },
  },
} as const;
