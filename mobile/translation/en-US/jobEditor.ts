export default {
  jobFor: 'the job for {{recipientName}}',
  caseDetails: 'Case details (optional)',
  notFiledYet: 'Optional until filed',
  noServer: 'Choose a server, or Unassigned',
  unassignedHint: 'No server will see it',
  savedUnassigned: 'Job saved, unassigned',
  hazardHint: 'Optional warnings, one on each line',
  jurisdiction: {
    fromAddress: 'From the address',
    namedFromAddress: '{{state}}, from the address',
  },
  received: {
    hint: 'Your local time',
    clear: 'Clear the time received',
    incomplete: 'Give the date and the time, or clear it',
    future: 'That time is in the future',
  },
  address: {
    main: 'Main address',
    numbered: 'Address {{number}}',
    blank: 'Not filled in yet',
    add: 'Add another address',
    full: 'A job can have at most {{max}} other addresses. Remove one to add another.',
    tooMany:
      'A job can have at most {{max}} other addresses. Remove {{count}} to save.',
    ruledOutHint: 'Visits there no longer count',
    unknownAtTheDoor: 'Not known at the door',
    missing: { postcode: 'No ZIP code', county: 'No county' },
    action: '{{action}}: {{title}}',
    makeMain: 'Make main',
    remove: 'Remove',
    removeTitle: 'Remove this address?',
    removeDetail:
      'Attempts made there stay on the job. To tell servers not to go there, rule it out instead.',
  },
  rulesAt: 'At {{streets}}',
  rulesWithoutCounty: 'With no county, only the state’s rules apply.',
} as const;
