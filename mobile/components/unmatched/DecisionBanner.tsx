import { useTranslation } from 'react-i18next';

import type { UnmatchedAttempt } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { decisionText } from '@/lib/history/attemptView';

/** Says what became of an attempt. Draws nothing while it waits. */
export function DecisionBanner({ unmatched }: { unmatched: UnmatchedAttempt }) {
  const { t } = useTranslation();
  const { status, filing, voiding } = unmatched;
  if (status === 'waiting') return null;
  const decision = filing ?? voiding;
  const detail = [
    decision && decisionText(decision, unmatched.attempt),
    status === 'onJob' && t('unmatched.onJobDetail'),
  ];
  return (
    <Banner
      title={
        voiding
          ? t('unmatched.voided', { reason: voiding.reason })
          : t(filing ? 'history.record.filed' : 'unmatched.arrived')
      }
      detail={detail.filter(Boolean).join('\n')}
    />
  );
}
