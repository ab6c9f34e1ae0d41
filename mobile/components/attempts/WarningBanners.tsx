import { Fragment } from 'react';

import { t } from 'i18next';

import type { RuleWarning } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import {
  isAboutDistance,
  isBeside,
  placeOf,
  warningText,
} from '@/lib/attempts/warningWording';

import { WrongAddressButton } from './AddressAdvice';
import { useAttemptContext, useAttemptState } from './AttemptContext';

const useWarnings = () => useAttemptState((state) => state.warnings);

function Banners({ warnings }: { warnings: RuleWarning[] }) {
  const { clientName } = useAttemptContext();
  return warnings.map((warning, index) => (
    <Fragment key={index}>
      <Banner {...warningText(warning, clientName)} />
      {isAboutDistance(warning) && <WrongAddressButton />}
    </Fragment>
  ));
}

/** Each rule that the attempt breaks as it stands. */
export function WarningBanners() {
  return <Banners warnings={useWarnings()} />;
}

/** Those that no single choice on the form causes. */
export function WarningsAboveNotes() {
  return <Banners warnings={useWarnings().filter((it) => !placeOf(it))} />;
}

/** Those that the answer to `field` causes or, with no field, the outcome. */
export function WarningsBeside({ field }: { field?: string }) {
  const { clientName } = useAttemptContext();
  return useWarnings().map((warning, index) => {
    if (!isBeside(warning, field)) return null;
    const { title, detail } = warningText(warning, clientName);
    return (
      <Banner
        key={index}
        title={title}
        detail={t('attempts.warning.canStillSave', { detail })}
      />
    );
  });
}
