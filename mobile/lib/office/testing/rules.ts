import { READY_MADE_WINDOWS } from '@psf/core';

import { aRule } from '@/testing/fixtures';

import '@/translation';

import { ruleResolver } from '../ruleFaults';
import { ruleValuesOf } from '../ruleForm';

export const typed = (change) => ({
  ...ruleValuesOf(),
  state: 'TX',
  ...change,
});

export const errorsIn = async (change) =>
  (await ruleResolver(typed(change), undefined, {})).errors;

const { evening } = READY_MADE_WINDOWS;
export const diligent = aRule({
  appliesTo: 'substitute',
  requiredFields: ['personServed', 'livesHere'],
  diligence: {
    visits: 4,
    days: 3,
    hoursApart: 1.5,
    clockHoursApart: 1,
    atHome: 2,
    windows: [
      evening,
      evening,
      { days: [6], from: '09:30', to: '13:00' },
      { days: [1, 5], from: '00:00', to: '24:00' },
    ],
  },
  mustBeYes: ['livesHere'],
  mailWithinDays: 0,
  source: 'Letter of May 2',
});

export const strict = aRule({
  requiredFields: ['personServed', 'description', 'Gate code [if "any"]?'],
  minPhotos: 0,
  maxDistanceM: 1049,
  noServiceDays: [0, 6],
  minRecipientAge: 16,
  // The second is a kind that only a newer backend knows.
  exceptions: ['noGps', 'noName'],
});
