import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import type { AttemptAddress } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { destinationOf } from '@/lib/jobs/jobText';
import { openDirections } from '@/lib/services/linking/directions';

/** Hands an address to the map app. Render `failure` beside the control. */
export function useDirections() {
  const { t } = useTranslation();
  const [hasNoMapApp, setHasNoMapApp] = useState(false);
  return {
    open: (address: AttemptAddress) =>
      void openDirections(destinationOf(address)).catch(() =>
        setHasNoMapApp(true)
      ),
    failure: hasNoMapApp && (
      <Banner
        variant="danger"
        title={t('jobs.detail.directionsFailed')}
      />
    ),
  };
}
