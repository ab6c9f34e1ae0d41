import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ADDRESS_KINDS, MILITARY_STATES } from '@psf/core';

import { FormInput } from '@/components/ui/FormInput';
import { useIsAtDesk } from '@/components/ui/desk';
import type { FormAddress } from '@/lib/hooks/office/useAddress';
import { useCountySuggestion } from '@/lib/hooks/office/useCountySuggestion';
import { useTowns } from '@/lib/hooks/office/useTowns';
import { addressKindText } from '@/lib/utils/addressText';

import { CityNote } from './CityNote';
import { CountyNote } from './CountyNote';
import { FormChips } from './FormChips';
import { FieldRow } from './FormSection';
import { FormToggle } from './FormToggle';
import { PinFields } from './PinFields';
import { CountyPicker, StatePicker } from './PlacePickers';
import { TimeZonePicker } from './TimeZonePicker';
import { PROPER_NAME } from './inputPresets';

/** More than one character came at once, perhaps in place of a longer text. */
function isPaste(before: string, after: string) {
  const changedAt = after
    .split('')
    .findIndex((letter, at) => letter !== before[at]);
  return changedAt >= 0 && !before.endsWith(after.slice(changedAt + 1));
}

interface AddressFieldsProps {
  address: FormAddress;
  canRuleOut: boolean;
  /** Spreads a whole address over its fields. */
  onStreetEntered: () => void;
}

/** Every field of one address, whether or not it is the main one. */
export function AddressFields({
  address,
  canRuleOut,
  onStreetEntered,
}: AddressFieldsProps) {
  const { t } = useTranslation();
  const { form, name, values, stored } = address;
  const { control, getValues, setValue } = form;
  const isAtDesk = useIsAtDesk();
  const towns = useTowns();
  const suggestion = useCountySuggestion(address);
  const isCountyFilled =
    values.county !== '' && values.county === values.filledCounty;
  const { field: street } = useController({
    control,
    name: `${name}.addressLine`,
  });
  const spreadStreet = () => {
    onStreetEntered();
    void towns
      .loadFor(getValues(`${name}.addressLine`))
      .then((wasUnclear) => wasUnclear && onStreetEntered());
  };
  const handleStreet = (text: string) => {
    const isPasted = isPaste(street.value, text);
    street.onChange(text);
    if (isPasted) spreadStreet();
  };
  const unknownHint = (part: 'postcode' | 'county') =>
    stored?.[part] === '' ? t('jobEditor.address.unknownAtTheDoor') : undefined;

  return (
    <>
      <FormInput
        control={control}
        name={`${name}.addressLine`}
        label={t('jobs.label.addressLine')}
        hint={t('office.job.wholeAddress')}
        {...PROPER_NAME}
        // A one-line box would drop the break between a pasted street and city.
        multiline
        style={{ minHeight: isAtDesk ? 36 : 48 }}
        onChangeText={handleStreet}
        onBlur={spreadStreet}
      />
      <FieldRow>
        <FormInput
          control={control}
          name={`${name}.city`}
          label={t('jobs.label.city')}
          {...PROPER_NAME}
        />
        <StatePicker
          control={control}
          name={`${name}.state`}
          knownName={MILITARY_STATES[values.state]}
          onChanged={() =>
            setValue(`${name}.county`, '', { shouldDirty: true })
          }
        />
      </FieldRow>
      <CityNote address={address} />
      <FieldRow>
        <FormInput
          control={control}
          name={`${name}.postcode`}
          label={t('jobs.label.postcode')}
          hint={unknownHint('postcode')}
          inputMode="numeric"
          autoComplete="off"
        />
        <CountyPicker
          control={control}
          name={`${name}.county`}
          stateName={`${name}.state`}
          first={suggestion?.possible}
          hint={
            isCountyFilled
              ? t('jobEditor.county.filled')
              : unknownHint('county')
          }
          onPicked={() => setValue(`${name}.filledCounty`, '')}
        />
      </FieldRow>
      <CountyNote
        address={address}
        suggestion={suggestion}
      />
      <PinFields address={address} />
      <FieldRow>
        <TimeZonePicker address={address} />
        <FormChips
          control={control}
          name={`${name}.addressKind`}
          label={t('jobs.label.addressKind')}
          choices={ADDRESS_KINDS}
          labelOf={addressKindText}
        />
      </FieldRow>
      {canRuleOut && (
        <FormToggle
          control={control}
          name={`${name}.isRuledOut`}
          label={t('jobs.label.isRuledOut')}
          hint={t('jobEditor.address.ruledOutHint')}
        />
      )}
    </>
  );
}
