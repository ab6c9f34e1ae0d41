import { useEffect } from 'react';

import { type UseFormReturn, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { failureText } from '@/components/sync/Failure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ErrorLine } from '@/components/ui/Field';
import { FormInput } from '@/components/ui/FormInput';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Text } from '@/components/ui/Text';
import { useGeocodedPin } from '@/lib/hooks/office/usePin';
import { coordinatesText } from '@/lib/jobs/jobText';
import type { JobValues } from '@/lib/office/jobForm';
import {
  FAR_KM,
  needsGeocoding,
  pinToSave,
  pinValuesOf,
  pinWarningFor,
} from '@/lib/office/jobPin';
import { fieldErrorsOf } from '@/lib/office/saveErrors';

import { TimeZonePicker } from './TimeZonePicker';
import { VERBATIM } from './inputPresets';

interface PinFieldsProps {
  form: UseFormReturn<JobValues>;
  job: Job | undefined;
}

/** The pin that saving would give a job, ways to make it exact, and its zone. */
export function PinFields({ form, job }: PinFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue, setFocus, clearErrors, trigger } = form;
  const values = useWatch({ control, compute: pinValuesOf });
  const { field: accepted, fieldState } = useController({
    control,
    name: 'acceptedPin',
  });
  const given = pinToSave(values, job);
  const { query, isComplete } = useGeocodedPin(
    values,
    needsGeocoding(values, job)
  );
  const pin = given ?? query.data;
  const warning = pinWarningFor(values, job, query.data);
  const error = fieldState.error?.message;

  // When the pin blocks a save, focusing the nearest input scrolls it into view.
  const { ref: setFocusTarget } = accepted;
  useEffect(() => {
    setFocusTarget({ focus: () => setFocus('coordinates') });
  }, [setFocusTarget, setFocus]);

  const hasWarning = warning !== null;
  useEffect(() => {
    if (!hasWarning) clearErrors('acceptedPin');
  }, [hasWarning, clearErrors]);

  const failure =
    query.error &&
    (fieldErrorsOf(query.error)[0]?.[1] ?? failureText(query.error));
  const waiting = t(isComplete ? 'office.pin.finding' : 'office.pin.pending');

  return (
    <>
      <Card variant="soft">
        {pin ? (
          <LabeledValue
            label={t(`jobs.pin.${pin.pinSource}`)}
            value={coordinatesText(pin)}
          />
        ) : (
          <LabeledValue
            label={t(failure ? 'office.pin.none' : 'jobs.pin.title')}
            value={failure ?? waiting}
            tone={failure ? 'warning' : 'muted'}
          />
        )}
        {warning && (
          <>
            <Text variant="caption">
              {t(`office.pin.${warning.kind}.warning`, { km: FAR_KM })}
            </Text>
            <ChoiceRow
              role="checkbox"
              label={t(`office.pin.${warning.kind}.accept`)}
              isChosen={accepted.value === warning.key}
              hasError={error !== undefined}
              onPress={() =>
                accepted.onChange(
                  accepted.value === warning.key ? '' : warning.key
                )
              }
            />
          </>
        )}
        <ErrorLine>{error}</ErrorLine>
        {given && given.pinSource !== 'manual' && (
          <Button
            label={t('office.pin.renew')}
            variant="outline"
            size="small"
            className="self-start"
            onPress={() =>
              setValue('isPinRenewed', true, { shouldDirty: true })
            }
          />
        )}
      </Card>
      <FormInput
        control={control}
        name="coordinates"
        label={t('jobs.label.coordinates')}
        hint={t('office.pin.hint')}
        {...VERBATIM}
        onBlur={() => void trigger('coordinates')}
      />
      <TimeZonePicker
        form={form}
        job={job}
        pin={pin}
      />
    </>
  );
}
