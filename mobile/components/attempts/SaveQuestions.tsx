import type { ComponentProps } from 'react';

import { useTranslation } from 'react-i18next';

import { type Fix, distanceBetween } from '@psf/core';

import type { ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { LabeledValue } from '@/components/ui/LabeledValue';
import type { SaveQuestion } from '@/lib/attempts/saveSteps';
import { accuracyText, distanceText, lengthText } from '@/lib/attempts/wording';
import { recordedTime } from '@/lib/utils/timeText';

import { useAttemptContext, useAttemptState } from './AttemptContext';
import { WarningBanners } from './WarningBanners';

/**
 * Whatever Save must ask first. One dialog serves each question in turn,
 * because iOS drops a modal that opens while another is closing.
 */
export function SaveQuestions() {
  const { t } = useTranslation();
  const { controller } = useAttemptContext();
  const startedAt = useAttemptState(({ draft }) => draft.createdAt);
  const question = useAttemptState((state) => state.question);
  const pin = useAttemptState(({ draft }) => draft.basis);
  const limitM = useAttemptState(({ plan }) => plan.maxAccuracyM.value);
  const isEdit = useAttemptState((state) => state.isEdit);
  if (!question) return null;

  const goBack = {
    label: t('attempts.goBack'),
    onPress: controller.dismissQuestion,
  };
  const chooseFix = (fix: Fix) => () => {
    controller.chooseFix(fix);
    void controller.save();
  };
  const chooseTime = (timestamp: string) => () => {
    controller.chooseTime(timestamp);
    void controller.save();
  };
  const stacked = (...choices: ButtonProps[]) =>
    [goBack, ...choices].map((action) => ({ ...action, className: 'w-full' }));
  const describe = (fix: Fix) =>
    `${distanceText(distanceBetween(fix, pin), pin.pinSource)}, ${accuracyText(fix.accuracyM)}`;

  function contentOf(asked: SaveQuestion): ComponentProps<typeof Dialog> {
    if (asked.kind === 'warnings') {
      return {
        title: t('attempts.warning.title'),
        message: t('attempts.warning.detail'),
        children: <WarningBanners />,
        actions: [
          goBack,
          {
            label: t('attempts.warning.confirm'),
            onPress: () => void controller.save({ isConfirmed: true }),
          },
        ],
      };
    }

    if (asked.kind === 'lowAccuracy') {
      const retry = {
        label: t('common.retry'),
        onPress: controller.refreshFix,
      };
      return {
        title: t('attempts.lowAccuracy.title'),
        message: t('attempts.lowAccuracy.detail', {
          accuracy: accuracyText(asked.accuracyM),
          limit: lengthText(limitM),
        }),
        actions: [
          isEdit ? goBack : retry,
          {
            label: t('attempts.lowAccuracy.save'),
            onPress() {
              controller.acceptLowAccuracy();
              void controller.save();
            },
          },
        ],
      };
    }

    if (asked.kind === 'whichTime') {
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

    const { fix, current, isStale } = asked;
    const keep = {
      label: t('attempts.whichFix.keep'),
      onPress: chooseFix(fix),
    };
    const replace = current
      ? {
          label: t('attempts.whichFix.useCurrent'),
          onPress: chooseFix(current),
        }
      : { label: t('attempts.gps.refresh'), onPress: controller.refreshFix };
    const isCurrentNearer =
      current !== null &&
      distanceBetween(current, pin) < distanceBetween(fix, pin);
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
          {current && (
            <LabeledValue
              label={t('attempts.whichFix.current')}
              value={describe(current)}
            />
          )}
        </>
      ),
      // The one nearer the address is the likelier, so it gets the main button.
      actions: isCurrentNearer
        ? stacked(keep, replace)
        : stacked(replace, keep),
    };
  }

  return (
    <Dialog
      {...contentOf(question)}
      onDismiss={controller.dismissQuestion}
    />
  );
}
