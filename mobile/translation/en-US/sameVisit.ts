export default {
  offer_one: 'Also for 1 other job',
  offer_other: 'Also for {{count}} other jobs',
  title: 'Other jobs at this door',
  choose: 'Choose',
  chooseJobs: 'Choose among the other jobs at this door',
  andMore: '{{list}} and {{count}} more',
  hasDraft: 'Has an unfinished attempt of its own',
  recent: 'Already has an attempt at {{time}}',
  shared:
    'Each gets an attempt of its own, with these photos, this place and time, and your notes.',
  confirmed:
    'After Save, each one opens with these photos, for you to confirm its outcome.',
  needs: 'The other jobs need more',
  needsOf: '{{name}}: {{needs}}',
  moreNeeds_one: 'And 1 more job',
  moreNeeds_other: 'And {{count}} more jobs',
  photos_one: '1 photo',
  photos_other: '{{count}} photos',
  saveAll: 'Save for {{count}} jobs',
  saveThenNext: 'Save, then the next job',
  saved: '{{count}} attempts saved',
  copyTitle: 'The same visit, for {{name}}',
  copyDetail:
    'The photos, place and time are from the attempt for {{name}}. This one is not saved yet.',
  suggested: 'If it went the same way',
  takenBy: '{{outcome}}: {{name}}',
  leaveOut: 'Leave this job out',
  leaveOutTitle: 'Leave this job out?',
  leaveOutDetail:
    'It gets no attempt for this visit. The other jobs keep theirs.',
  leaveOutAction: 'Leave out',
  leftOut: 'Job left out',
} as const;
