// An edit's old and new values, worded as Job Detail words them.
import { t } from 'i18next';

import {
  EDITED_FIELDS,
  type EditedField,
  type JobAddress,
  type JobChange,
  type ZoneOffsets,
  addressText,
  sameAddress,
} from '@psf/core';

import type { ValueChange } from '@/lib/history/amendmentText';
import { coordinatesText, dayText, jurisdictionText } from '@/lib/jobs/jobText';
import { zoneLabel } from '@/lib/office/jobZone';
import { addressKindText } from '@/lib/utils/addressText';
import { timeOnJob } from '@/lib/utils/timeText';

const yesOrNo = (value: boolean) => t(`fields.choice.${value ? 'yes' : 'no'}`);

function valueText(field: EditedField, value: unknown, zone: ZoneOffsets) {
  if (typeof value === 'boolean') return yesOrNo(value);
  const text = [value ?? []].flat().join('\n');
  if (text === '') return null;
  if (field === 'dueDate') return dayText(text);
  if (field === 'receivedAt') return timeOnJob(text, zone);
  if (field === 'jurisdiction') return jurisdictionText(text);
  if (field === 'recipientKind' && (text === 'person' || text === 'business')) {
    return t(`jobs.recipientKind.${text}`);
  }
  return text;
}

/** A field that a later release adds is shown by its name. */
function fieldLabel(field: EditedField): string {
  if (!EDITED_FIELDS.includes(field)) return field;
  return t(`jobs.label.${field === 'clientName' ? 'clientId' : field}`);
}

const ADDRESS_PARTS = {
  addressKind: (it) => addressKindText(it.addressKind),
  isRuledOut: (it) => yesOrNo(it.isRuledOut),
  county: (it) => it.county || null,
  acceptedPin: (it) =>
    `${coordinatesText(it)} (${t(`jobs.pin.${it.pinSource}`)})`,
  timeZone: (it) => (it.timeZone ? zoneLabel(it.timeZone) : null),
} satisfies Record<string, (address: JobAddress) => string | null>;

const wholeAddressText = (address: JobAddress) =>
  t(address.isRuledOut ? 'jobs.address.ruledOut' : 'jobs.address.withKind', {
    kind: addressKindText(address.addressKind),
    address: addressText(address),
  });

const wordsLine = (from: JobAddress, to: JobAddress): ValueChange => ({
  label: t(to.id === null ? 'jobs.address.main' : 'timeline.otherAddress'),
  from: addressText(from),
  to: addressText(to),
});

function addressLines(
  from: JobAddress | null,
  to: JobAddress | null
): ValueChange[] {
  if (!from || !to) {
    const label = t(to ? 'timeline.addressAdded' : 'timeline.addressRemoved');
    return [
      {
        label,
        from: from && wholeAddressText(from),
        to: to && wholeAddressText(to),
      },
    ];
  }
  const parts = Object.keys(ADDRESS_PARTS) as (keyof typeof ADDRESS_PARTS)[];
  return [
    wordsLine(from, to),
    ...parts.map((part) => ({
      label: t('timeline.addressPart', {
        part: t(`jobs.label.${part}`),
        address: to.addressLine,
      }),
      from: ADDRESS_PARTS[part](from),
      to: ADDRESS_PARTS[part](to),
    })),
  ].filter((part) => part.from !== part.to);
}

type AddressChange = Extract<JobChange, { field: 'address' | 'otherAddress' }>;

const isAddressChange = (change: JobChange): change is AddressChange =>
  change.field === 'address' || change.field === 'otherAddress';

/**
 * An edit lists its addresses by id, and one that is made the main one changes
 * its id. It is compared with itself, not with the one that it displaced.
 */
function placeLines({ from, to }: AddressChange, all: AddressChange[]) {
  const samePlace = (address: JobAddress | null, side: 'from' | 'to') =>
    all
      .map((change) => change[side])
      .find((other) => address && other && sameAddress(address, other)) ?? null;
  const origin = samePlace(to, 'from');
  const isKept = samePlace(from, 'to') !== null;
  if (origin === from || (!origin && !isKept)) return addressLines(from, to);
  return [
    ...(from && to?.id === null ? [wordsLine(from, to)] : []),
    ...(from && !isKept ? addressLines(from, null) : []),
    ...(to ? addressLines(origin, to) : []),
  ];
}

/** The changes of one edit. */
export const jobValueChanges = (changes: JobChange[], zone: ZoneOffsets) =>
  changes.flatMap((change): ValueChange[] => {
    if (isAddressChange(change)) {
      return placeLines(change, changes.filter(isAddressChange));
    }
    const { field, from, to } = change;
    return [
      {
        label: fieldLabel(field),
        from: valueText(field, from, zone),
        to: valueText(field, to, zone),
      },
    ];
  });
