import { useState } from 'react';

import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS, passwordChangeSchema } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { FailureBanner } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormInput } from '@/components/ui/FormInput';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAuthController } from '@/contexts/RuntimeContext';
import { ApiError, isUnconfirmed } from '@/lib/api/apiError';
import { useOnPasswordChanged } from '@/lib/hooks/useOnPasswordChanged';

export default function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { passwordChanger } = useAuthController();
  useOnPasswordChanged(() => navigation.goBack());
  const [failure, setFailure] = useState<unknown>();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: yupResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const save = handleSubmit(async (change) => {
    setFailure(undefined);
    try {
      await passwordChanger.change(change);
    } catch (error) {
      const message =
        error instanceof ApiError && error.problem?.fields?.currentPassword;
      if (message) setError('currentPassword', { message });
      else setFailure(error);
    }
  });
  // The keyboard's key still works while the button is busy.
  const handleSave = () => {
    if (!formState.isSubmitting) void save();
  };

  return (
    <Screen
      title={t('settings.password.title')}
      footer={
        <>
          {isUnconfirmed(failure) ? (
            <Banner
              variant="danger"
              title={t('settings.password.unconfirmed')}
              detail={t('settings.password.unconfirmedDetail')}
            />
          ) : (
            <FailureBanner error={failure} />
          )}
          <Button
            label={t('common.save')}
            loading={formState.isSubmitting}
            onPress={handleSave}
          />
        </>
      }
    >
      <Text tone="muted">{t('settings.password.hint')}</Text>
      <FormInput
        isPassword
        control={control}
        name="currentPassword"
        label={t('settings.password.current')}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormInput
        isPassword
        control={control}
        name="newPassword"
        label={t('settings.password.next')}
        hint={t('settings.password.rule', { count: LIMITS.passwordMinLength })}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={handleSave}
      />
    </Screen>
  );
}
