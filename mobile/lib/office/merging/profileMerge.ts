import { t } from 'i18next';

import { stateName } from '@psf/core';

import {
  type LicenseValues,
  type ProfileValues,
  licenseKey,
} from '../profileForm';
import { listPart } from './lists';
import { formMerge } from './merge';

const licenseText = ({ state, county, number, expires }: LicenseValues) =>
  [
    number,
    county,
    stateName(state),
    expires && t('merging.expires', { expires }),
  ]
    .filter(Boolean)
    .join(', ');

export function profileMerge() {
  const labels = t('profile.label', { returnObjects: true });
  return formMerge<ProfileValues>(labels, [
    listPart('licenses', {
      label: labels.licenses,
      text: licenseText,
      keyOf: licenseKey,
      hasDetails: true,
    }),
  ]);
}
