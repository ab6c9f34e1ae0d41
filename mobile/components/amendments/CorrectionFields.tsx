import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NON_SERVICE_REASONS, OUTCOMES, zoneNameOf } from '@psf/core';

import { RadioGroup } from '@/components/attempts/RadioGroup';
import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/DateField';
import { errorAt } from '@/lib/amendments/correctionCheck';
import { answerText, fieldLabel } from '@/lib/attempts/wording';
import type { CorrectionState } from '@/lib/hooks/useCorrection';

import { CorrectionAddress } from './CorrectionAddress';
import { CorrectionAnswers } from './CorrectionAnswers';
import { CorrectionPapers } from './CorrectionPapers';
import { CorrectionStatements } from './CorrectionStatements';
import { FieldTarget } from './FieldTarget';

/** All that a correction can change. */
export function CorrectionFields({ state }: { state: CorrectionState }) {
  const { t } = useTranslation();
  const { control, plan, errors } = state;
  const { corrected, dropped } = plan;
  const outcome = useController({ control, name: 'outcome' }).field;
  const reason = useController({ control, name: 'nonServiceReason' }).field;
  const time = useController({ control, name: 'time' }).field;

  return (
    <>
      <RadioGroup
        label={t('attempts.outcome')}
        options={OUTCOMES}
        chosen={corrected.outcome}
        labelOf={(option) => t(`fields.outcome.${option}`)}
        onChoose={outcome.onChange}
      />
      {corrected.outcome === 'nonservice' && (
        <FieldTarget part="reason">
          <RadioGroup
            label={t('attempts.reason')}
            error={errorAt(errors, 'reason')}
            options={NON_SERVICE_REASONS}
            chosen={corrected.nonServiceReason}
            labelOf={(option) => t(`fields.reason.${option}`)}
            onChoose={reason.onChange}
          />
        </FieldTarget>
      )}
      {dropped.length > 0 && (
        <Banner
          title={t('amendments.correct.drops', { count: dropped.length })}
          detail={dropped
            .map((it) => `${fieldLabel(it.field)}: ${answerText(it)}`)
            .join('\n')}
        />
      )}
      <CorrectionAnswers state={state} />
      <CorrectionStatements state={state} />
      <FieldTarget part="time">
        <DateField
          mode="datetime"
          label={t('attempts.time')}
          hint={t('amendments.correct.timeHint', {
            zone: zoneNameOf(corrected.attemptedAt, plan.zone),
          })}
          error={errorAt(errors, 'time')}
          value={plan.time}
          onChange={time.onChange}
        />
      </FieldTarget>
      <CorrectionAddress state={state} />
      <CorrectionPapers state={state} />
    </>
  );
}
