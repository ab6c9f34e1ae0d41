export default {
  addRecipient: 'Add another recipient',
  details: 'Details',
  formerAddresses: 'At addresses that the job does not list',
  noProofs: 'It is made from a server’s attempts.',
  wholeTimeline: 'Show all {{count}} entries',
  assign: {
    action: 'Assign',
    again: 'Reassign',
    title: 'Who serves {{name}}?',
    detail:
      'Their phone learns of it when it next connects, so call about anything urgent.',
    done: 'Job assigned',
    undone: 'Job unassigned',
  },
  step: {
    flagged_one: '1 flagged attempt awaits review',
    flagged_other: '{{count}} flagged attempts await review',
    review: 'Review attempt',
    openProof: 'Open proof',
    incomplete: '{{title}}: not ready to sign',
    toSign: '{{title}}: for {{name}} to sign',
    ownToSign: '{{title}}: for you to sign',
    deactivatedDetail:
      'Their account is deactivated. Reactivate it under Users, or open the proof and choose More to print it for signing in ink.',
    toSignDetail:
      'They sign it in their app. If they signed in ink, open it and choose More, then Mark as signed on paper.',
  },
} as const;
