import { View } from 'react-native';

import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Job, MAIL_CLASSES } from '@psf/core';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { FormInput } from '@/components/ui/FormInput';
import { type MailingValues, addressChoices } from '@/lib/mailings/mailingForm';
import type { ServiceToMail } from '@/lib/mailings/serviceToMail';

import { TooEarlyBanner } from './TooEarlyBanner';

interface MailingFieldsProps {
  control: Control<MailingValues>;
  job: Job;
  service: ServiceToMail | null;
}

function MailedOn({ control, job, service }: MailingFieldsProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'date' });
  return (
    <View className="gap-3">
      <DateField
        ref={ref}
        mode="date"
        label={t('mailings.label.date')}
        value={value}
        error={fieldState.error?.message}
        onChange={onChange}
      />
      {job.mailingDueDate && (
        <TooEarlyBanner
          date={value}
          service={service}
        />
      )}
    </View>
  );
}

function MailedTo({ control, job, service }: MailingFieldsProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'address' });
  const choices = addressChoices(job, service);
  return (
    <View className="gap-3">
      <FormInput
        control={control}
        name="address"
        label={t('mailings.label.address')}
        hint={t('mailings.addressHint')}
        autoCapitalize="words"
        multiline
      />
      {choices.length > 1 && (
        <ChipGroup label={t('mailings.addressChoices')}>
          {choices.map((address, index) => (
            <Chip
              key={address}
              label={
                index === 0 && service?.address
                  ? t('mailings.servedHere', { address })
                  : address
              }
              isChosen={address === field.value}
              onPress={() => field.onChange(address)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

function ClassChoices({ control }: Pick<MailingFieldsProps, 'control'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'class' });
  const label = t('mailings.label.class');
  return (
    <Field
      label={label}
      error={fieldState.error?.message}
    >
      <ChipGroup label={label}>
        {MAIL_CLASSES.map((name) => (
          <Chip
            key={name}
            label={t(`mailings.class.${name}`)}
            isChosen={name === field.value}
            hasError={fieldState.invalid}
            onPress={() => field.onChange(name)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function MailingFields(props: MailingFieldsProps) {
  const { t } = useTranslation();
  const { control } = props;
  return (
    <>
      <MailedOn {...props} />
      <MailedTo {...props} />
      <ClassChoices control={control} />
      <FormInput
        control={control}
        name="city"
        label={t('mailings.label.city')}
        hint={t('mailings.cityHint')}
        autoCapitalize="words"
      />
      <FormInput
        control={control}
        name="sender"
        label={t('mailings.label.sender')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormInput
        control={control}
        name="trackingNumber"
        label={t('mailings.label.trackingNumber')}
        hint={t('mailings.trackingHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
