import type { UnmatchedCause } from '@psf/core';

export default {
  title: 'Unmatched attempts',
  shortTitle: 'Unmatched',
  waiting_one: '1 attempt waits for review',
  waiting_other: '{{count}} attempts wait for review',
  waitingDetail_one: 'It is on no job until you file it.',
  waitingDetail_other: 'They are on no job until you file them.',
  review: 'Review',
  offline: 'Reviewing attempts needs a connection',
  listLabel: 'Show',
  list: {
    waiting: {
      name: 'Waiting',
      empty: 'Nothing waits for review',
      emptyDetail: 'An attempt comes here when it cannot be put on its job.',
    },
    void: {
      name: 'Voided',
      empty: 'No attempt has been voided',
      emptyDetail: 'A voided attempt is kept here, and can be brought back.',
    },
  },
  one: 'Unmatched attempt',
  unreadable: 'Outcome not readable',
  cause: {
    noSuchJob: {
      name: 'Its job was missing',
      detail:
        'The office had no such job when it arrived. That happens when a backup from before the job is restored.',
    },
    neverAssigned: {
      name: 'Not the sender’s job',
      detail: 'When it arrived, its job had never been assigned to {{name}}.',
    },
    otherUser: {
      name: 'Made under another account',
      detail:
        'It names another account as its author. Once filed, it counts as an attempt by {{name}}, who sent it.',
    },
    idTaken: {
      name: 'May be a second version',
      detail:
        'The office already had a different attempt with the same ID. Check that this is another visit before you file it.',
    },
    invalid: {
      name: 'Not a valid attempt',
      detail: 'Part of it was missing or could not be read when it arrived.',
    },
    other: {
      name: 'Refused for another reason',
      detail:
        'Its job and its sender were in order when it arrived. A photo may have been missing.',
    },
  } satisfies Record<UnmatchedCause, object>,
  refusal: 'What the phone says it was told',
  cannotFile: 'It cannot be filed',
  snapshot: 'The job, as the phone had it',
  noSnapshot: 'The phone sent no details of the job.',
  address: 'Address',
  noPin: 'None: the address was typed at the door',
  showBody: 'Show exactly what was sent',
  hideBody: 'Hide what was sent',
  arrived: 'Its phone has since sent it to its job',
  onJobDetail:
    'Corrections and moves show in its job’s Attempt History, where Move puts it on another job.',
  voided: 'Voided: {{reason}}',
  file: {
    action: 'File on a job',
    named: 'The job it names',
    same: {
      caseNumber: 'Same case number',
      recipient: 'Same recipient',
      address: 'Same address',
    },
    differs: {
      recipient: 'The recipient is different',
      address: 'The address is different',
    },
    difference: 'Attempt: {{recorded}}\nJob: {{current}}',
    addresses_zero: '{{main}}',
    addresses_one: '{{main}}, and 1 other',
    addresses_other: '{{main}}, and {{count}} others',
    more: 'Show more jobs',
    noJobs: 'No job found',
    noJobsDetail: 'Try other words, or go back and make the job.',
    title: 'File it on {{job}}?',
    detail:
      'It becomes an attempt by {{name}} on this job. If that proves wrong, open it in the job’s Attempt History and choose Move.',
    serves: 'The job will be marked Served',
    addsAddress: 'Its address will be added to the job',
    addsHazard: 'Its hazard will be added to the job',
    confirm: 'File attempt',
    done: 'Attempt filed on {{job}}',
  },
  make: {
    action: 'Make the job',
    note_one: 'Saving files the attempt on this job',
    note_other: 'Saving files {{count}} attempts on this job',
    noteDetail:
      'It is filled in from the phone’s copy, which has one address, and no due date, instructions or case details.',
    doorAddress: 'The server typed this address at the door',
    doorAddressDetail:
      'It may not be the job’s main address. Check it, and fill in what is missing.',
    clientGone: 'Its client, {{name}}, is not in your list',
    addClient: 'Add',
    twin: '{{caseNumber}} already has a job for {{recipientName}}',
    twinWithoutCase:
      'There is already a job for {{recipientName}} at this address',
    twinDetail: 'If it is the same job, go back and file the attempt on it.',
    done_one: 'Job made, with 1 attempt',
    done_other: 'Job made, with {{count}} attempts',
  },
  void: {
    action: 'Void',
    title: 'Void this attempt?',
    detail: 'It goes on no job. It is kept, and you can undo this.',
    reason: 'Reason',
    confirm: 'Void attempt',
    done: 'Attempt voided',
    undo: 'Undo void',
    undone: 'It waits for review again',
  },
} as const;
