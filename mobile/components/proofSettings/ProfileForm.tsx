import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS, type UserWithProfile } from '@psf/core';

import { EditorLayout } from '@/components/office/EditorLayout';
import { FormSection } from '@/components/office/FormSection';
import { PROPER_NAME } from '@/components/office/inputPresets';
import { useRecheck } from '@/components/rules/useRecheck';
import { Button } from '@/components/ui/Button';
import { FormInput } from '@/components/ui/FormInput';
import { Text } from '@/components/ui/Text';
import { useProfileEditor } from '@/lib/hooks/office/useProfile';
import { useSession } from '@/lib/hooks/useSession';
import { licenseValuesOf, parseBirthDate } from '@/lib/office/profileForm';

import { DayInput } from './DayInput';
import { LicenseCard } from './LicenseCard';
import { useSavedExit } from './useSavedExit';

interface ProfileFormProps {
  user: UserWithProfile;
  onDone: () => void;
}

export function ProfileForm({ user, onDone }: ProfileFormProps) {
  const { t } = useTranslation();
  const isSelf = useSession().user?.id === user.id;
  const { exit, onSaved } = useSavedExit(t('profile.saved'), onDone);
  const editor = useProfileEditor(user, onSaved);
  useRecheck(editor.form);
  const { control } = editor.form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'licenses',
  });
  const labels = t('profile.label', { returnObjects: true });

  return (
    <EditorLayout
      title={t('profile.title')}
      subtitle={user.name}
      editor={editor}
      labels={labels}
      exit={exit}
    >
      <Text tone="muted">
        {t(isSelf ? 'profile.ownPurpose' : 'profile.othersPurpose')}
      </Text>
      <FormInput
        control={control}
        name="address"
        label={labels.address}
        hint={t('profile.addressHint')}
        multiline
        {...PROPER_NAME}
      />
      <DayInput
        editor={editor}
        name="dateOfBirth"
        label={labels.dateOfBirth}
        hint={t('profile.day.hint')}
        parse={parseBirthDate}
      />
      <FormSection title={labels.licenses}>
        {fields.length === 0 && (
          <Text tone="muted">{t('profile.license.none')}</Text>
        )}
        {fields.map(({ id }, index) => (
          <LicenseCard
            key={id}
            editor={editor}
            index={index}
            onRemove={() => remove(index)}
          />
        ))}
        {fields.length < LIMITS.licensesPerUser && (
          <Button
            label={t('profile.license.add')}
            icon="plus"
            variant="secondary"
            size="small"
            className="self-start"
            onPress={() =>
              append(licenseValuesOf(), {
                focusName: `licenses.${fields.length}.state`,
              })
            }
          />
        )}
      </FormSection>
    </EditorLayout>
  );
}
