import type { ClosingField } from '@psf/core';

export default {
  title: 'Wording',
  purpose: 'How a proof of service ends, for each court.',
  responsibility:
    'Your office is responsible for checking this wording. A change affects only proofs signed afterwards.',
  offline: 'The wording needs a connection',
  gone: 'There is no wording for this court',
  saved: 'Wording saved',
  general: 'General',
  generalUse: 'For every state without wording of its own',
  replacesGeneral: 'In place of the general wording',
  tag: { edited: 'Edited', standard: 'Standard', notary: 'Notary block' },
  anyState: 'Edit any state',
  anyStateHint: 'Unlisted ones use General',
  editorTitle: '{{jurisdiction}} wording',
  label: { closing: 'Closing', hasNotaryBlock: 'Notary block' },
  closingHint: 'Printed above the signature',
  notaryHint: 'Leaves room for a notary under the signature',
  fields: {
    title: 'Insert a field',
    insert: 'Insert {{field}}',
    meaning:
      '{name}, {dateOfBirth} and {address} are the signer’s, who must then have them in their profile. {document} is the proof’s title. The rest say where and when it is signed.',
    unknown_one: 'This is not a field, so it prints as typed',
    unknown_other: 'These are not fields, so they print as typed',
  },
  preview: 'Preview, with sample values',
  sample: {
    name: 'Ana Ruiz',
    dateOfBirth: 'April 17, 1988',
    address: '12 Elm Street, Springfield',
    document: 'Proof of Service',
    county: 'Sample County',
    state: 'Ohio',
    date: 'March 4, 2027',
    day: '4th',
    month: 'March',
    year: '2027',
  } satisfies Record<ClosingField, string>,
  standard: {
    title: 'Standard wording',
    law: 'The standard closing is based on {{law}}.',
    general:
      'The standard closing is the federal one, and was not checked against any state’s law. Some states require a notary.',
    followsGeneral:
      'The standard here is your general wording, which was not written for this state’s law.',
    putBack: 'Put back the standard wording',
    confirmTitle: 'Put back the standard wording?',
    confirmWithNotary:
      'The form gets this closing, with a notary block. Nothing changes until you save.',
    confirmWithoutNotary:
      'The form gets this closing, without a notary block. Nothing changes until you save.',
    confirm: 'Put it back',
  },
} as const;
