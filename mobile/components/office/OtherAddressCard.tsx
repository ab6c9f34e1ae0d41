import { useEffect, useState } from 'react';

import { View } from 'react-native';

import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Job, addressText } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useAddress } from '@/lib/hooks/office/useAddress';
import type { Editor } from '@/lib/hooks/office/useEditor';
import { type AddressValues, missingParts } from '@/lib/office/addressForm';
import { errorAt } from '@/lib/office/forms';
import type { JobValues } from '@/lib/office/jobForm';
import { ADDRESS_FIELDS, otherAddressTitle } from '@/lib/office/jobLabels';
import { addressKindText } from '@/lib/utils/addressText';

import { AddressFields } from './AddressFields';

const isBlank = ({ addressLine, city }: AddressValues) =>
  `${addressLine}${city}`.trim() === '';

function AddressSummary({ values }: { values: AddressValues }) {
  const { t } = useTranslation();
  if (isBlank(values)) {
    return <Text tone="muted">{t('jobEditor.address.blank')}</Text>;
  }
  return (
    <View className="gap-2">
      <Text
        variant="large"
        tone={values.isRuledOut ? 'muted' : 'strong'}
      >
        {addressText(values)}
      </Text>
      <View className="flex-row flex-wrap gap-1">
        <Tag label={addressKindText(values.addressKind)} />
        {values.county !== '' && <Tag label={values.county} />}
        {missingParts(values).map((part) => (
          <Tag
            key={part}
            label={t(`jobEditor.address.missing.${part}`)}
            variant="warning"
          />
        ))}
        {values.isRuledOut && (
          <Tag
            label={t('jobs.label.isRuledOut')}
            variant="neutral"
          />
        )}
      </View>
    </View>
  );
}

interface OtherAddressCardProps {
  editor: Editor<JobValues>;
  job: Job | undefined;
  index: number;
  onMakeMain: () => void;
  onRemove: () => void;
}

/** An address in a few words, which opens into its fields. An error opens it too. */
export function OtherAddressCard({
  editor,
  job,
  index,
  onMakeMain,
  onRemove,
}: OtherAddressCardProps) {
  const { t } = useTranslation();
  const { control, setFocus } = editor.form;
  const address = useAddress(editor.form, index, job);
  const { name, values } = address;
  const state = useFormState({ control, name });
  const invalidField = ADDRESS_FIELDS.find((field) =>
    errorAt(state, `${name}.${field}`)
  );
  const [isOpen, setIsOpen] = useState(isBlank(values));
  const [isRemoving, setIsRemoving] = useState(false);

  // The form could not focus a field that was not on the screen.
  const [revealed, setRevealed] = useState<Parameters<typeof setFocus>>();
  if (invalidField && !isOpen) {
    setIsOpen(true);
    setRevealed([`${name}.${invalidField}`]);
  }
  useEffect(() => {
    if (revealed) setFocus(...revealed);
  }, [revealed, setFocus]);

  const title = otherAddressTitle(index);
  const actionNamed = (label: string) => ({
    label,
    spokenLabel: t('jobEditor.address.action', { action: label, title }),
    size: 'small' as const,
  });

  return (
    <View
      role="group"
      aria-label={title}
    >
      <Card>
        <Text
          variant="tag"
          tone="muted"
        >
          {title}
        </Text>
        {isOpen ? (
          <View className="gap-5">
            <AddressFields
              address={address}
              canRuleOut
              onStreetEntered={editor.normalizeValues}
            />
          </View>
        ) : (
          <AddressSummary values={values} />
        )}
        <View className="flex-row flex-wrap gap-x-1 gap-y-2">
          {!invalidField && (
            <Button
              {...actionNamed(t(isOpen ? 'common.done' : 'common.edit'))}
              variant="outline"
              className="mr-1"
              onPress={() => setIsOpen(!isOpen)}
            />
          )}
          <Button
            {...actionNamed(t('jobEditor.address.makeMain'))}
            variant="ghost"
            size="snug"
            onPress={onMakeMain}
          />
          <Button
            {...actionNamed(t('jobEditor.address.remove'))}
            variant="ghost"
            size="snug"
            onPress={isBlank(values) ? onRemove : () => setIsRemoving(true)}
          />
        </View>
      </Card>
      {isRemoving && (
        <Dialog
          title={t('jobEditor.address.removeTitle')}
          message={
            address.stored ? t('jobEditor.address.removeDetail') : undefined
          }
          onDismiss={() => setIsRemoving(false)}
          actions={[
            { label: t('office.goBack'), onPress: () => setIsRemoving(false) },
            {
              label: t('jobEditor.address.remove'),
              variant: 'danger',
              onPress: onRemove,
            },
          ]}
        >
          <Text variant="strong">{addressText(values)}</Text>
        </Dialog>
      )}
    </View>
  );
}
