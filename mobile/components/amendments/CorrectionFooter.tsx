import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { FieldsToCheck } from '@/components/office/FormBanners';
import { FailureBanner } from '@/components/sync/Failure';
import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/Field';
import type { CorrectionState } from '@/lib/hooks/useCorrection';

import { AmendDialog } from './AmendDialog';

function Problems({ state }: { state: CorrectionState }) {
  const { t } = useTranslation();
  const { plan, errors, hasReasonError, submitCount } = state;
  if (submitCount === 0) return null;
  if (plan.isEmpty && errors.length === 0) {
    return <ErrorLine>{t('amendments.correct.nothingChanged')}</ErrorLine>;
  }
  const labels = errors.map(({ label }) => label);
  if (hasReasonError) labels.push(t('amendments.correct.reason'));
  return <FieldsToCheck labels={labels} />;
}

/** For an attempt that someone voided while the form was open. */
function ReinstateFirst({ state: { sender } }: { state: CorrectionState }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ErrorLine>{t('amendments.correct.isVoid')}</ErrorLine>
      <Button
        label={t('amendments.reinstate.action')}
        variant="outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AmendDialog
          kind="reinstate"
          original={sender.seen}
          onClose={(latest) => {
            setIsOpen(false);
            if (latest !== sender.seen) sender.startFrom(latest);
          }}
        />
      )}
    </>
  );
}

export function CorrectionFooter({ state }: { state: CorrectionState }) {
  const { t } = useTranslation();
  const { sender, subject, submit } = state;
  if (subject.attempt.isVoid) return <ReinstateFirst state={state} />;
  return (
    <>
      <FailureBanner error={sender.failure} />
      <Problems state={state} />
      <Button
        // After news it is another control, which a second tap cannot press.
        key={sender.seen.amendments?.length}
        label={t('amendments.correct.confirm')}
        loading={sender.isSending}
        onPress={submit}
      />
    </>
  );
}
