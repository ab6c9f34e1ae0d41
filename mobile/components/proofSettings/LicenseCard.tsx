import { useState } from 'react';

import { View } from 'react-native';

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/office/FormSection';
import { CountyPicker, StatePicker } from '@/components/office/PlacePickers';
import { VERBATIM } from '@/components/office/inputPresets';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { FormInput } from '@/components/ui/FormInput';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Editor } from '@/lib/hooks/office/useEditor';
import { parseDay } from '@/lib/office/parseDay';
import { type ProfileValues, expiryMark } from '@/lib/office/profileForm';

import { DayInput } from './DayInput';

interface LicenseCardProps {
  editor: Editor<ProfileValues>;
  index: number;
  onRemove: () => void;
}

export function LicenseCard({ editor, index, onRemove }: LicenseCardProps) {
  const { t } = useTranslation();
  const { control, setValue } = editor.form;
  const name = `licenses.${index}` as const;
  // A card can render once more after its license has left the form.
  const [number = '', expires = ''] = useWatch({
    control,
    name: [`${name}.number`, `${name}.expires`],
  });
  const [isRemoving, setIsRemoving] = useState(false);
  const position = index + 1;
  const title = t('profile.license.title', { position });
  const mark = expiryMark(expires);
  const isBlank = `${number}${expires}`.trim() === '';

  return (
    <View
      role="group"
      aria-label={title}
    >
      <Card>
        <View className="-my-2 -mr-2 flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text
              variant="tag"
              tone="muted"
            >
              {title}
            </Text>
            {mark && (
              <Tag
                label={mark.label}
                variant={mark.isExpired ? 'danger' : 'warning'}
              />
            )}
          </View>
          <Button
            label={t('profile.license.remove')}
            spokenLabel={t('profile.license.removeNamed', { position })}
            variant="ghost"
            size="snug"
            onPress={isBlank ? onRemove : () => setIsRemoving(true)}
          />
        </View>
        <View className="gap-5 pb-2">
          <FieldRow>
            <StatePicker
              control={control}
              name={`${name}.state`}
              onChanged={() =>
                setValue(`${name}.county`, '', { shouldDirty: true })
              }
            />
            <FormInput
              control={control}
              name={`${name}.number`}
              label={t('profile.license.number')}
              {...VERBATIM}
              autoCapitalize="characters"
            />
          </FieldRow>
          <FieldRow>
            <DayInput
              editor={editor}
              name={`${name}.expires`}
              label={t('profile.license.expires')}
              hint={t('profile.license.expiresHint')}
              parse={parseDay}
            />
            <CountyPicker
              control={control}
              name={`${name}.county`}
              stateName={`${name}.state`}
              blankLabel={t('profile.license.noCounty')}
              hint={t('profile.license.countyHint')}
            />
          </FieldRow>
        </View>
      </Card>
      {isRemoving && (
        <Dialog
          title={t('profile.license.removeTitle')}
          message={number}
          onDismiss={() => setIsRemoving(false)}
          actions={[
            { label: t('office.goBack'), onPress: () => setIsRemoving(false) },
            {
              label: t('profile.license.remove'),
              variant: 'danger',
              onPress: onRemove,
            },
          ]}
        />
      )}
    </View>
  );
}
