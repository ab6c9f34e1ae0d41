import { useEffect } from 'react';

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MILITARY_MESSAGE, isMilitaryAddress } from '@psf/core';

import { failureText } from '@/components/sync/Failure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ErrorLine } from '@/components/ui/Field';
import { FormInput } from '@/components/ui/FormInput';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Text } from '@/components/ui/Text';
import type { FormAddress } from '@/lib/hooks/office/useAddress';
import { usePinPreview } from '@/lib/hooks/office/usePin';
import { coordinatesText } from '@/lib/jobs/jobText';
import { FAR_KM } from '@/lib/office/jobPin';
import { fieldErrorsOf } from '@/lib/office/saveErrors';

import { VERBATIM } from './inputPresets';

/** The pin that saving would give an address, and ways to make it exact. */
export function PinFields({ address }: { address: FormAddress }) {
  const { t } = useTranslation();
  const { form, name, values, stored } = address;
  const { control, setValue, setFocus, clearErrors, trigger } = form;
  const { field: accepted, fieldState } = useController({
    control,
    name: `${name}.acceptedPin`,
  });
  const preview = usePinPreview(values, stored);
  const { pin, warning, isComplete } = preview;
  const error = fieldState.error?.message;

  // When the pin blocks a save, focusing the nearest input scrolls it into view.
  const { ref: setFocusTarget } = accepted;
  useEffect(() => {
    setFocusTarget({ focus: () => setFocus(`${name}.coordinates`) });
  }, [setFocusTarget, setFocus, name]);

  const hasWarning = warning !== null;
  useEffect(() => {
    if (!hasWarning) clearErrors(`${name}.acceptedPin`);
  }, [hasWarning, clearErrors, name]);

  // The state of a military address cannot be picked, so it may never be complete.
  const failure = isMilitaryAddress(values)
    ? MILITARY_MESSAGE
    : preview.error &&
      (fieldErrorsOf(preview.error)[0]?.[1] ?? failureText(preview.error));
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
        {preview.isRenewable && (
          <Button
            label={t('office.pin.renew')}
            variant="outline"
            size="small"
            className="self-start"
            onPress={() =>
              setValue(`${name}.isPinRenewed`, true, { shouldDirty: true })
            }
          />
        )}
      </Card>
      <FormInput
        control={control}
        name={`${name}.coordinates`}
        label={t('jobs.label.coordinates')}
        hint={t('office.pin.hint')}
        {...VERBATIM}
        onBlur={() => void trigger(`${name}.coordinates`)}
      />
    </>
  );
}
