export default {
  filter: 'Attempts',
  all: 'All',
  flagged: 'Flagged',
  flaggedCount: 'Flagged {{total}}',
  arrivals: '{{total}} new',
  showArrivals_one: 'Show 1 new attempt',
  showArrivals_other: 'Show {{count}} new attempts',
  noneFlagged: 'Nothing to review',
  noneFlaggedDetail: 'A flagged attempt waits here until someone reviews it.',
  column: { job: 'Job', attempt: 'Attempt', flags: 'Flags' },
  chosen: 'Chosen attempt',
  keys: '↑ ↓ move · R marks reviewed · Enter opens',
  record: 'Record',
  openRecord: 'Open record',
  note: 'Server’s note',
  notReviewed: 'Not marked reviewed',
  amended: 'Not marked reviewed: it was amended meanwhile',
  amendedDetail: 'Read it again, and then mark it.',
  reason: {
    earlier: 'It was raised before the attempt was amended.',
    accuracy: 'The fix is {{accuracy}}.',
    name: 'The person served is given as {{given}}. The papers are for {{name}}.',
    staleFix:
      'The fix is {{gap}} from the attempt’s time. It was taken {{time}}.',
    timeEdited:
      'Its time is given as {{time}}. The form was opened {{opened}}.',
    clockSkew:
      'Its time is given as {{time}}. It reached the office {{received}}.',
    mockLocation: 'The phone reported that an app had supplied its position.',
    photoElsewhere: 'Enlarge each photo to see when and where it was taken.',
    photoMissing: 'A photo was lost or refused before it was sent.',
    jobClosed: 'It reached the office {{received}}.',
    movedToClosed: 'It was moved to this job {{time}}, after the job closed.',
    correctedOnClosed:
      'It was corrected to a service {{time}}, after the job closed.',
    diligentNow: 'The visits that the job has now do not fall short.',
    sentAfterRestore:
      'A restored backup lacked this service, so its phone sent it again as first recorded. If it had been corrected, voided or moved, do that again.',
    jobChanged: 'It was recorded for {{name}}, {{address}}.',
    jobNow: 'The job is now for {{name}}, {{address}}.',
    statement: 'Statement: {{statement}}',
  },
} as const;
