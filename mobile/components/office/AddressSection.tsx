import { useState } from 'react';

import { View } from 'react-native';

import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Job, LIMITS } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/Field';
import { useAddress } from '@/lib/hooks/office/useAddress';
import type { Editor } from '@/lib/hooks/office/useEditor';
import { prefilledAddressValues } from '@/lib/office/addressForm';
import { errorAt } from '@/lib/office/forms';
import { ADDRESS_LIST, type JobValues } from '@/lib/office/jobForm';
import { randomId } from '@/lib/services/ids/randomId';

import { AddressFields } from './AddressFields';
import { FormSection } from './FormSection';
import { OtherAddressCard } from './OtherAddressCard';

interface AddressSectionProps {
  editor: Editor<JobValues>;
  job: Job | undefined;
}

function MainAddress({
  editor,
  job,
  hasOthers,
}: AddressSectionProps & { hasOthers: boolean }) {
  const { t } = useTranslation();
  const address = useAddress(editor.form, 0, job);
  return (
    <View
      role="group"
      aria-label={t('jobEditor.address.main')}
      className="gap-5"
    >
      <AddressFields
        address={address}
        // Nobody enters a new job whose only address is ruled out.
        canRuleOut={!!job || hasOthers || address.values.isRuledOut}
        onStreetEntered={editor.normalizeValues}
      />
    </View>
  );
}

/** The main address, and a card for each of the others. */
export function AddressSection({ editor, job }: AddressSectionProps) {
  const { t } = useTranslation();
  const { control, getValues, setFocus, trigger } = editor.form;
  const name = 'addresses';
  const { fields, append, remove, swap } = useFieldArray({ control, name });
  const state = useFormState({ control, name });
  const [isRefused, setIsRefused] = useState(false);
  const [main, ...others] = fields;
  const max = LIMITS.otherAddresses;
  const hasOthers = others.length > 0;

  const add = () => {
    if (others.length >= max) return setIsRefused(true);
    const known = { state: getValues('addresses.0.state') };
    append(prefilledAddressValues(randomId(), known), {
      focusName: `addresses.${fields.length}.addressLine`,
    });
  };
  const removeAt = (index: number) => {
    remove(index);
    setIsRefused(false);
    if (state.isSubmitted) void trigger(name);
  };
  const makeMain = (index: number) => {
    swap(0, index);
    if (state.isSubmitted) void trigger(name);
    // This scrolls to the new main address, once its fields are there.
    setTimeout(() => setFocus('addresses.0.addressLine'));
  };

  return (
    <FormSection
      title={t(
        hasOthers ? 'jobEditor.address.main' : 'office.job.section.address'
      )}
    >
      <MainAddress
        key={main?.id}
        editor={editor}
        job={job}
        hasOthers={hasOthers}
      />
      {hasOthers && (
        <FormSection title={t('jobs.label.otherAddresses')}>
          <View className="gap-3">
            {others.map(({ id }, before) => (
              <OtherAddressCard
                key={id}
                editor={editor}
                job={job}
                index={before + 1}
                onMakeMain={() => makeMain(before + 1)}
                onRemove={() => removeAt(before + 1)}
              />
            ))}
          </View>
        </FormSection>
      )}
      <View className="gap-2">
        <Button
          label={t('jobEditor.address.add')}
          icon="plus"
          variant="secondary"
          size="small"
          className="self-start"
          onPress={add}
        />
        <ErrorLine>
          {errorAt(state, ADDRESS_LIST)?.message ??
            (isRefused ? t('jobEditor.address.full', { max }) : undefined)}
        </ErrorLine>
      </View>
    </FormSection>
  );
}
