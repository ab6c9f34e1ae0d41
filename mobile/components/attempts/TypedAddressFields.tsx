import { type TextInputProps, View } from 'react-native';

import { t } from 'i18next';
import { useController } from 'react-hook-form';

import {
  ADDRESS_KINDS,
  STATE_NAMES,
  type TypedAddress,
  addressText,
} from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { isSameBuilding } from '@/lib/attempts/addressProposal';
import { countyChoices } from '@/lib/attempts/doorAddress';
import { useJob, useRules } from '@/lib/hooks/useJobs';
import { findOptions } from '@/lib/office/choiceSearch';
import { countyOptions } from '@/lib/office/countyOptions';
import { addressKindText } from '@/lib/utils/addressText';

import {
  useAttemptContext,
  useAttemptState,
  useFieldError,
} from './AttemptContext';
import { ScrollTarget } from './ScrollTarget';

const STATES = Object.entries(STATE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

function useTypedField<Part extends keyof TypedAddress>(part: Part) {
  const { control } = useAttemptContext().controller.form;
  const name = `typedAddress.${part}` as const;
  const { value, onChange } = useController({ control, name }).field;
  const label: string = t(
    `attempts.address.label.${part as keyof TypedAddress}`
  );
  return { name, value, onChange, label, error: useFieldError(name) };
}

interface TextPartProps extends TextInputProps {
  part: 'addressLine' | 'city' | 'postcode';
  hint?: string;
}

function TextPart({ part, ...input }: TextPartProps) {
  const { name, onChange, ...field } = useTypedField(part);
  return (
    <ScrollTarget name={name}>
      {/* Autofill would offer the server's own home, and autocorrect mangles streets. */}
      <Input
        {...field}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={onChange}
        {...input}
      />
    </ScrollTarget>
  );
}

/** The known addresses that the street so far could be another spelling of. */
function Suggestions() {
  const { controller } = useAttemptContext();
  const { listed, basis, source } = useAttemptState((state) => state.address);
  if (source !== 'typed') return null;
  return listed
    .filter((address) => isSameBuilding(basis, address))
    .map((address) => (
      <Button
        key={addressText(address)}
        label={t('attempts.address.use', { address: addressText(address) })}
        variant="secondary"
        size="small"
        className="self-start"
        onPress={() => void controller.chooseAddress(address)}
      />
    ));
}

function StateField() {
  const { setValue } = useAttemptContext().controller.form;
  const { name, value, onChange, label, error } = useTypedField('state');
  return (
    <ScrollTarget name={name}>
      <Select
        field={{ label, error, shown: undefined }}
        options={STATES}
        find={findOptions}
        value={value}
        onChange={(state) => {
          if (state !== value) setValue('typedAddress.county', '');
          onChange(state);
        }}
      />
    </ScrollTarget>
  );
}

function KindField() {
  const { name, value, onChange, label, error } = useTypedField('addressKind');
  return (
    <ScrollTarget name={name}>
      <Field
        label={label}
        error={error}
      >
        <ChipGroup label={label}>
          {ADDRESS_KINDS.map((kind) => (
            <Chip
              key={kind}
              isStretched
              label={addressKindText(kind)}
              isChosen={kind === value}
              hasError={error !== undefined}
              onPress={() => onChange(kind)}
            />
          ))}
        </ChipGroup>
      </Field>
    </ScrollTarget>
  );
}

function CountyField() {
  const { value, onChange, label } = useTypedField('county');
  const job = useJob(useAttemptState(({ draft }) => draft.jobId));
  const state = useAttemptState(({ draft }) => draft.basis.state);
  const isBorrowing = useAttemptState(
    ({ draft: { basis } }) =>
      !basis.county && basis.rules.some(({ county }) => county)
  );
  const rules = useRules();
  const counties = job ? countyChoices(job, rules, state) : [];
  if (counties.length === 0 && value === '') return null;
  return (
    <View className="gap-1">
      <Select
        field={{ label, hint: t('attempts.optional'), shown: value }}
        options={[
          { value: '', label: t('attempts.address.notSure') },
          ...countyOptions(state, counties),
        ]}
        find={findOptions}
        value={value}
        onChange={onChange}
      />
      {isBorrowing && (
        <Text
          variant="caption"
          tone="muted"
        >
          {t('attempts.address.borrowedRules')}
        </Text>
      )}
    </View>
  );
}

/** An address that the phone already has brings its own kind and county. */
function KindAndCounty() {
  const recognized = useAttemptState(({ address: { source, basis } }) =>
    source === 'recognized' ? addressText(basis) : null
  );
  if (recognized !== null) {
    return (
      <Banner
        variant="plain"
        title={t('attempts.address.recognized')}
        detail={recognized}
      />
    );
  }
  return (
    <>
      <KindField />
      <CountyField />
    </>
  );
}

/** The fields of "Somewhere else". */
export function TypedAddressFields() {
  return (
    <>
      <TextPart part="addressLine" />
      <Suggestions />
      <TextPart part="city" />
      <View className="flex-row flex-wrap gap-x-4 gap-y-5">
        <View className="grow basis-32">
          <StateField />
        </View>
        <View className="grow basis-32">
          <TextPart
            part="postcode"
            hint={t('attempts.optional')}
            inputMode="numeric"
          />
        </View>
      </View>
      <KindAndCounty />
    </>
  );
}
