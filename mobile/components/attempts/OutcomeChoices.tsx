import type { ReactNode } from 'react';

import { View, useWindowDimensions } from 'react-native';

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NON_SERVICE_REASONS, OUTCOMES } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import { mailingText } from '@/lib/attempts/warningWording';

import {
  useAttemptContext,
  useAttemptState,
  useFieldError,
} from './AttemptContext';
import { ScrollTarget } from './ScrollTarget';
import { WarningsBeside } from './WarningBanners';

interface RadioGroupProps<Value> {
  name: 'outcome' | 'nonServiceReason';
  label: string;
  options: readonly Value[];
  chosen: Value | null;
  labelOf: (option: Value) => string;
  onChoose: (option: Value) => void;
  /** Shown under the choices, and scrolled into view with them. */
  children?: ReactNode;
}

function RadioGroup<Value extends string>({
  name,
  label,
  options,
  chosen,
  labelOf,
  onChoose,
  children,
}: RadioGroupProps<Value>) {
  const error = useFieldError(name);
  // Two choices to a line save scrolling, but large text needs the whole line.
  const isCompact = useWindowDimensions().fontScale <= 1.1;
  return (
    <ScrollTarget name={name}>
      <Field
        label={label}
        error={error}
      >
        <View
          role="radiogroup"
          aria-label={label}
          className={isCompact ? 'flex-row flex-wrap gap-2' : 'gap-2'}
        >
          {options.map((option) => (
            <ChoiceRow
              key={option}
              isCompact={isCompact}
              label={labelOf(option)}
              isChosen={option === chosen}
              hasError={error !== undefined}
              onPress={() => onChoose(option)}
            />
          ))}
        </View>
      </Field>
      {children}
    </ScrollTarget>
  );
}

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
  const { t } = useTranslation();
  const { control } = useAttemptContext().controller.form;
  const outcome = useController({ control, name: 'outcome' }).field;
  const reason = useController({ control, name: 'nonServiceReason' }).field;
  return (
    <>
      <RadioGroup
        name="outcome"
        label={t('attempts.outcome')}
        options={OUTCOMES}
        chosen={outcome.value}
        labelOf={(option) => t(`fields.outcome.${option}`)}
        onChoose={outcome.onChange}
      >
        <WarningsBeside />
        <MailingNotice />
      </RadioGroup>
      {outcome.value === 'nonservice' && (
        <RadioGroup
          name="nonServiceReason"
          label={t('attempts.reason')}
          options={NON_SERVICE_REASONS}
          chosen={reason.value}
          labelOf={(option) => t(`fields.reason.${option}`)}
          onChoose={reason.onChange}
        />
      )}
    </>
  );
}
