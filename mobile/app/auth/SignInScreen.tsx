import { View } from 'react-native';

import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { credentialsSchema } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormInput } from '@/components/ui/FormInput';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/lib/hooks/useSession';

function SessionNotice() {
  const { t } = useTranslation();
  const { ending, signInError } = useSession();
  if (signInError) {
    const { cause, message } = signInError;
    const hasOwnWords = cause === 'wrongCredentials' || cause === 'storage';
    return (
      <Banner
        variant="danger"
        title={hasOwnWords ? t(`auth.error.${cause}`) : (message ?? cause)}
      />
    );
  }
  if (!ending) return null;
  return (
    <Banner
      title={t(`auth.${ending.reason}`)}
      detail={
        ending.reason === 'deactivated'
          ? t('auth.deactivatedDetail', { count: ending.waitingCount })
          : t(`auth.${ending.reason}Detail`)
      }
    />
  );
}

function WaitingNotices() {
  const { t } = useTranslation();
  const { waiting, cachedUserId, lastEmail, ending } = useSession();
  // A deactivated user's own notice counts theirs.
  const isCounted = ending?.reason === 'deactivated' && ending.waitingCount > 0;
  return waiting
    .filter(({ email }) => !(isCounted && email === lastEmail))
    .map(({ id, email, count }) => (
      <Banner
        key={id}
        title={t('sync.unsent.count', { count })}
        detail={
          email
            ? t(id === cachedUserId ? 'auth.waitingCached' : 'auth.waiting', {
                email,
              })
            : t('auth.waitingUnnamed')
        }
      />
    ));
}

export default function SignInScreen() {
  const { t } = useTranslation();
  const { lastEmail, continueAs, isSigningIn, signIn, continueSession } =
    useSession();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(credentialsSchema),
    defaultValues: { email: lastEmail, password: '' },
  });
  const hasPassword = useWatch({ control, name: 'password' }) !== '';
  const isContinuing = continueAs !== null && !hasPassword;
  const handleSignIn = () => void handleSubmit(signIn)();

  return (
    <Screen
      isRoot
      footer={
        <>
          <SessionNotice />
          {isContinuing && (
            <Button
              label={t('auth.continueAs', { name: continueAs.name })}
              icon="arrow"
              loading={isSigningIn}
              onPress={() => void continueSession()}
            />
          )}
          <Button
            label={t('auth.signIn')}
            variant={isContinuing ? 'outline' : 'primary'}
            icon={isContinuing ? undefined : 'arrow'}
            loading={isSigningIn && !isContinuing}
            onPress={handleSignIn}
          />
        </>
      }
    >
      <View className="mt-4 flex-row items-center gap-3">
        <View className="size-10 items-center justify-center rounded-md bg-lime">
          <Icon
            name="tick"
            color="onLime"
          />
        </View>
        <Text
          variant="heading"
          className="shrink"
        >
          {t('common.appName')}
        </Text>
      </View>
      <Text
        role="heading"
        variant="display"
        maxFontSizeMultiplier={1.2}
        className="my-6"
      >
        {t('auth.headline')}
      </Text>
      <FormInput
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormInput
        isPassword
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={handleSignIn}
      />
      <WaitingNotices />
    </Screen>
  );
}
