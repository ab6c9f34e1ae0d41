import { useTranslation } from 'react-i18next';

import { type Attempt, applyAmendments } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { showConfirmation } from '@/components/ui/toast';
import { jobEffectText } from '@/lib/amendments/jobEffect';
import { flagLabel, outcomeText } from '@/lib/attempts/wording';
import { attemptTimeText } from '@/lib/history/attemptView';
import { useAmendmentSender } from '@/lib/hooks/useAmendmentSender';
import { useJobDetail } from '@/lib/hooks/useJobDetail';

import { AmendmentPrompt } from './AmendmentPrompt';

export const DIALOG_KINDS = ['void', 'reinstate', 'review'] as const;

interface AmendDialogProps {
  kind: (typeof DIALOG_KINDS)[number];
  original: Attempt;
  /** Is given the newest copy that the dialog knows of. */
  onClose: (latest: Attempt) => void;
}

/** Voids, reinstates or reviews an attempt. */
export function AmendDialog({ kind, original, onClose }: AmendDialogProps) {
  const { t } = useTranslation();
  const sender = useAmendmentSender(original, (latest) => {
    showConfirmation(t(`amendments.${kind}.done`));
    onClose(latest);
  });
  const attempt = applyAmendments(sender.seen);
  const { job } = useJobDetail(attempt.jobId);
  const effect = jobEffectText(attempt, { isVoid: kind === 'void' }, job);
  return (
    <AmendmentPrompt
      sender={sender}
      request={{ kind }}
      onClose={() => onClose(sender.seen)}
    >
      <LabeledValue
        label={attemptTimeText(attempt)}
        value={outcomeText(attempt)}
      />
      {kind === 'review' && (
        <LabeledValue
          label={t('amendments.review.flags')}
          value={attempt.flags.map(flagLabel).join('\n')}
        />
      )}
      {effect !== '' && <Banner title={effect} />}
    </AmendmentPrompt>
  );
}
