export default {
  resume: {
    title: 'You have an unfinished attempt',
    started: 'Started',
    noOutcome: 'Not chosen',
    resume: 'Resume',
    discard: 'Discard',
    discardDetail: 'Discard erases it and its photos, and starts a new one.',
    discardTitle: 'Discard this draft?',
    discardLoses_zero:
      'What you entered, with its place and time, will be erased for good.',
    discardLoses_one:
      'Its photo and what you entered, with their place and time, will be erased for good.',
    discardLoses_other:
      'Its {{count}} photos and what you entered, with their place and time, will be erased for good.',
    discardAction: 'Discard draft',
    outOfDate: 'The job has changed since you started',
    keptOld: 'You kept the job’s old details',
    compare: 'Compare',
    changes: {
      title: 'The office changed this job',
      detail:
        'Keep the old details only if you made this attempt with them. What you entered is kept either way.',
      movedToNotes:
        'The new details bring other rules. What those do not ask for moves to Notes.',
      old: 'Old',
      new: 'New',
      none: 'None',
      keepOld: 'Keep the old details',
      useNew: 'Use the new details',
      removed: 'Removed from the job',
      person: 'Person',
      business: 'Business',
      pinMoved: 'Moved {{distance}}',
      label: {
        address: 'Address',
        removed: 'Address',
        recipientKind: 'Person or business',
        pin: 'Map pin',
        recipientName: 'Recipient',
        caseNumber: 'Case number',
        documents: 'Documents',
        county: 'County',
        clientName: 'Client',
        timeZone: 'Time zone',
      },
    },
  },
  leave: {
    editDetail:
      'Your changes and any new photos are erased. The attempt stays as it was last saved.',
    unsavedTitle: 'Leave and lose your latest entries?',
    unsavedDetail: 'They could not be stored on this device.',
  },
} as const;
