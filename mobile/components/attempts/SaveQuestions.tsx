import type { ComponentProps } from 'react';

import { useTranslation } from 'react-i18next';

import { type Fix, distanceBetween } from '@psf/core';

import type { ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { LabeledValue } from '@/components/ui/LabeledValue';
import type { Question } from '@/lib/attempts/saveSteps';
import { accuracyText, distanceText, lengthText } from '@/lib/attempts/wording';
import { recordedTime } from '@/lib/utils/timeText';

import { useAttemptState, useOpenAttempt } from './AttemptContext';
import { WarningBanners } from './WarningBanners';

/**
 * Whatever Save must ask first. One dialog serves each question in turn,
 * because iOS drops a modal that opens while another is closing.
 */
export function SaveQuestions() {
  const { t } = useTranslation();
  const { store } = useOpenAttempt();
  const startedAt = useAttemptState(({ draft }) => draft.createdAt);
  const question = useAttemptState((state) => state.question);
  const pin = useAttemptState(({ draft }) => draft.basis);
  const limitM = useAttemptState(({ plan }) => plan.maxAccuracyM.value);
  const isEdit = useAttemptState((state) => state.isEdit);
  if (!question) return null;

  const goBack = {
    label: t('attempts.goBack'),
    onPress: store.dismissQuestion,
  };
  const choose = (fix: Fix) => () => {
    store.chooseFix(fix);
    void store.save();
  };
  const chooseTime = (stamp: string) => () => {
    store.chooseTime(stamp);
    void store.save();
  };
  const stacked = (...choices: ButtonProps[]) =>
    [goBack, ...choices].map((action) => ({ ...action, className: 'w-full' }));
  const describe = (fix: Fix) =>
    `${distanceText(distanceBetween(fix, pin), pin.pinSource)}, ${accuracyText(fix.accuracyM)}`;

  function contentOf(asked: Question): ComponentProps<typeof Dialog> {
    if (asked.about === 'warnings') {
      return {
        title: t('attempts.warning.title'),
        message: t('attempts.warning.detail'),
        children: <WarningBanners />,
        actions: [
          goBack,
          {
            label: t('attempts.warning.confirm'),
            onPress: () => void store.save({ isConfirmed: true }),
          },
        ],
      };
    }

    if (asked.about === 'lowAccuracy') {
      const retry = { label: t('common.retry'), onPress: store.refreshFix };
      return {
        title: t('attempts.poorFix.title'),
        message: t('attempts.poorFix.detail', {
          accuracy: accuracyText(asked.accuracyM),
          limit: lengthText(limitM),
        }),
        actions: [
          isEdit ? goBack : retry,
          {
            label: t('attempts.poorFix.save'),
            onPress() {
              store.acceptLowAccuracy();
              void store.save();
            },
          },
        ],
      };
    }

    if (asked.about === 'whichTime') {
      return {
        title: t('attempts.whichTime.title'),
        message: t('attempts.whichTime.detail'),
        children: (
          <>
            <LabeledValue
              label={t('history.record.started')}
              value={recordedTime(startedAt)}
            />
            <LabeledValue
              label={t('history.record.fixAt')}
              value={recordedTime(asked.fixAt)}
            />
          </>
        ),
        actions: stacked(
          {
            label: t('attempts.whichTime.keep'),
            onPress: chooseTime(startedAt),
          },
          {
            label: t('attempts.whichTime.useFix'),
            onPress: chooseTime(asked.fixAt),
          }
        ),
      };
    }

    const { fix, here, isStale } = asked;
    const keep = { label: t('attempts.whichFix.keep'), onPress: choose(fix) };
    const renew = here
      ? { label: t('attempts.whichFix.useHere'), onPress: choose(here) }
      : { label: t('attempts.gps.refresh'), onPress: store.refreshFix };
    const isHereNearer =
      here !== null && distanceBetween(here, pin) < distanceBetween(fix, pin);
    return {
      title: t(`attempts.whichFix.${isStale ? 'staleTitle' : 'title'}`),
      message: t(`attempts.whichFix.${isStale ? 'staleDetail' : 'detail'}`),
      children: (
        <>
          <LabeledValue
            label={t('attempts.whichFix.earlier', {
              time: recordedTime(fix.at, 'time'),
            })}
            value={describe(fix)}
          />
          {here && (
            <LabeledValue
              label={t('attempts.whichFix.here')}
              value={describe(here)}
            />
          )}
        </>
      ),
      // The one nearer the address is the likelier, so it gets the main button.
      actions: isHereNearer ? stacked(keep, renew) : stacked(renew, keep),
    };
  }

  return (
    <Dialog
      {...contentOf(question)}
      onDismiss={store.dismissQuestion}
    />
  );
}
