import { t } from 'i18next';
import { useController } from 'react-hook-form';

import { NON_SERVICE_REASONS, OUTCOMES } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { mailingText } from '@/lib/attempts/warningWording';

import {
  useAttemptContext,
  useAttemptState,
  useFieldError,
} from './AttemptContext';
import { RadioGroup } from './RadioGroup';
import { ScrollTarget } from './ScrollTarget';
import { WarningsBeside } from './WarningBanners';

function MailingNotice() {
  const { clientName } = useAttemptContext();
  const days = useAttemptState(({ plan }) => plan.mailWithinDays);
  return (
    days && (
      <Banner
        variant="plain"
        {...mailingText(days, clientName)}
      />
    )
  );
}

export function OutcomeChoices() {
  const { control } = useAttemptContext().controller.form;
  const outcome = useController({ control, name: 'outcome' }).field;
  const reason = useController({ control, name: 'nonServiceReason' }).field;
  const outcomeError = useFieldError('outcome');
  const reasonError = useFieldError('nonServiceReason');
  return (
    <>
      <ScrollTarget name="outcome">
        <RadioGroup
          label={t('attempts.outcome')}
          error={outcomeError}
          options={OUTCOMES}
          chosen={outcome.value}
          labelOf={(option) => t(`fields.outcome.${option}`)}
          onChoose={outcome.onChange}
        />
        <WarningsBeside />
        <MailingNotice />
      </ScrollTarget>
      {outcome.value === 'nonservice' && (
        <ScrollTarget name="nonServiceReason">
          <RadioGroup
            label={t('attempts.reason')}
            error={reasonError}
            options={NON_SERVICE_REASONS}
            chosen={reason.value}
            labelOf={(option) => t(`fields.reason.${option}`)}
            onChoose={reason.onChange}
          />
        </ScrollTarget>
      )}
    </>
  );
}
