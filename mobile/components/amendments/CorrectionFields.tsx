import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NON_SERVICE_REASONS, OUTCOMES, zoneNameOf } from '@psf/core';

import { RadioGroup } from '@/components/attempts/RadioGroup';
import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/DateField';
import { answerText, fieldLabel } from '@/lib/attempts/wording';
import type { CorrectionState } from '@/lib/hooks/useCorrection';

import { CorrectionAnswers } from './CorrectionAnswers';
import { ErrorTarget } from './FirstError';

/** All that a correction can change. */
export function CorrectionFields({ state }: { state: CorrectionState }) {
  const { t } = useTranslation();
  const { control, plan, errors } = state;
  const { corrected, dropped } = plan;
  const outcome = useController({ control, name: 'outcome' }).field;
  const reason = useController({ control, name: 'nonServiceReason' }).field;
  const time = useController({ control, name: 'time' }).field;
  const errorOf = (part: 'reason' | 'time') =>
    errors.find((error) => error.part === part)?.message;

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
        <ErrorTarget part="reason">
          <RadioGroup
            label={t('attempts.reason')}
            error={errorOf('reason')}
            options={NON_SERVICE_REASONS}
            chosen={corrected.nonServiceReason}
            labelOf={(option) => t(`fields.reason.${option}`)}
            onChoose={reason.onChange}
          />
        </ErrorTarget>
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
      <ErrorTarget part="time">
        <DateField
          mode="datetime"
          label={t('attempts.time')}
          hint={t('amendments.correct.timeHint', {
            zone: zoneNameOf(corrected.attemptedAt, plan.zone),
          })}
          error={errorOf('time')}
          value={plan.time}
          onChange={time.onChange}
        />
      </ErrorTarget>
    </>
  );
}
