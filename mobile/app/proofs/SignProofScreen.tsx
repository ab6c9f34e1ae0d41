import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type { ScrollView } from 'react-native';

import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type SigningPlace,
  type Strokes,
  isSignature,
  stateName,
} from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { CountyPicker, StatePicker } from '@/components/office/PlacePickers';
import { SignaturePad } from '@/components/proofs/SignaturePad';
import { FailureBanner } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showConfirmation } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { flagLabel } from '@/lib/attempts/wording';
import { useDrawnSigning } from '@/lib/hooks/proofs/useSigning';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { showFieldErrors } from '@/lib/office/forms';
import {
  hasProofChanged,
  placeErrorsOf,
  placeResolver,
} from '@/lib/proofs/signing';
import { haptics } from '@/lib/services/haptics/haptics';

// A child's effects run first, so the guard is down before a signed form leaves.
function SignatureGuard({ isDrawn }: { isDrawn: boolean }) {
  const { t } = useTranslation();
  return useLeaveGuard(isDrawn, {
    title: t('proofs.sign.leave'),
    message: t('proofs.sign.leaveDetail'),
  });
}

/** Signs the draft that it was opened with, and never one that came later. */
export default function SignProofScreen({
  route: { params },
  navigation,
}: ScreenProps<'SignProof'>) {
  const { t } = useTranslation();
  const { document, flagged, place, contentHash } = params.draft;
  const isOffline = useIsOffline();
  const scroll = useRef<ScrollView>(null);
  const [strokes, setStrokes] = useState<Strokes>([]);
  const [hasTried, setHasTried] = useState(false);
  const form = useForm<SigningPlace>({
    defaultValues: place,
    resolver: placeResolver,
  });
  const signing = useDrawnSigning(params.proof, contentHash);
  const { mutate, isPending, isSuccess, error, wasShown } = signing;
  const [county, state] = useWatch({
    control: form.control,
    name: ['county', 'state'],
  });
  const hasChanged = hasProofChanged(error);
  const isBusy = isPending || isSuccess;

  // A stroke from left to right must not be taken for a swipe back.
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation]
  );

  const leave = useEffectEvent(() => {
    if (signing.data) {
      const { wasSignedBefore } = signing.data;
      haptics.saved();
      showConfirmation(
        t(`proofs.signed.${wasSignedBefore ? 'before' : 'done'}`)
      );
    }
    navigation.goBack();
  });
  useEffect(() => {
    if (isSuccess || !wasShown) leave();
  }, [isSuccess, wasShown]);

  const showPlace = () => scroll.current?.scrollToEnd();

  function confirm() {
    if (isBusy) return;
    setHasTried(true);
    void form.handleSubmit((chosen) => {
      if (!isSignature(strokes)) return haptics.blocked();
      mutate(
        { strokes, place: chosen },
        {
          onError(failure) {
            if (showFieldErrors(form, placeErrorsOf(failure))) showPlace();
          },
        }
      );
    }, showPlace)();
  }

  function readAgain() {
    signing.forgetProof();
    navigation.goBack();
  }

  const flags = new Set(flagged.flatMap((attempt) => attempt.flags));
  return (
    <Screen
      title={t('proofs.sign.title')}
      subtitle={document.title}
      scrollRef={scroll}
      footer={
        <>
          {!hasChanged && (
            <FailureBanner
              error={error}
              title={t('proofs.sign.failed')}
            />
          )}
          {isOffline && !error && <Banner title={t('proofs.action.offline')} />}
          <SignaturePad
            strokes={strokes}
            onChange={setStrokes}
            isLocked={isBusy}
            // The pickers can be scrolled out of sight.
            hint={
              county
                ? t('proofs.sign.in', { county, state: stateName(state) })
                : undefined
            }
            error={
              hasTried && !isSignature(strokes)
                ? t('proofs.sign.tooShort')
                : undefined
            }
          />
          <Button
            label={t('proofs.sign.confirm')}
            className="mt-1"
            loading={isBusy}
            onPress={confirm}
          />
        </>
      }
    >
      {flagged.length > 0 && (
        <Banner
          title={t('proofs.flagged', { count: flagged.length })}
          detail={[...flags].map(flagLabel).join(' · ')}
        />
      )}
      <Card variant="soft">
        <Text tone="strong">{document.closing}</Text>
        <Text
          variant="caption"
          tone="muted"
        >
          {t('proofs.sign.blanks')}
        </Text>
      </Card>
      <Section title={t('proofs.sign.place')}>
        <StatePicker
          control={form.control}
          name="state"
          onChanged={() => form.setValue('county', '')}
        />
        <CountyPicker
          control={form.control}
          name="county"
          stateName="state"
        />
      </Section>
      <SignatureGuard
        isDrawn={strokes.length > 0 && !isSuccess && !hasChanged}
      />
      {hasChanged && (
        <Dialog
          title={t('proofs.changed.title')}
          message={t('proofs.changed.notSigned')}
          onDismiss={readAgain}
          actions={[{ label: t('proofs.changed.read'), onPress: readAgain }]}
        />
      )}
    </Screen>
  );
}
