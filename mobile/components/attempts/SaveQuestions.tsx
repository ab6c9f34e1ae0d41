import type { ComponentProps } from 'react';

import { t } from 'i18next';

import { Dialog } from '@/components/ui/Dialog';
import type { SaveQuestion } from '@/lib/attempts/saveSteps';
import { accuracyText, exactLengthText } from '@/lib/attempts/wording';

import { AddressChoices } from './AddressChoices';
import { useAttemptContext, useAttemptState } from './AttemptContext';
import { JobNews } from './JobNews';
import { VisitChoices } from './VisitChoices';
import { WarningBanners } from './WarningBanners';

/**
 * Whatever Save must ask first. One dialog serves each question in turn,
 * because iOS drops a modal that opens while another is closing.
 */
export function SaveQuestions() {
  const { controller } = useAttemptContext();
  const question = useAttemptState((state) => state.question);
  const limitM = useAttemptState(({ plan }) => plan.maxAccuracyM.value);
  const isEdit = useAttemptState((state) => state.isEdit);
  const atFix = useAttemptState(({ address }) => address.atFix?.addressLine);
  if (!question) return null;

  const goBack = {
    label: t('attempts.goBack'),
    onPress: controller.dismissQuestion,
  };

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
          accuracy: accuracyText(asked.accuracyM, limitM),
          limit: exactLengthText(limitM),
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

    if (asked.kind === 'whichAddress') {
      return {
        title: t('attempts.address.which'),
        message: atFix && t('attempts.address.atFix', { address: atFix }),
        children: <AddressChoices />,
        actions: [{ ...goBack, variant: 'ghost' }],
      };
    }

    return {
      title: t('attempts.whichVisit.title'),
      children: <VisitChoices visits={asked.visits} />,
      actions: [{ ...goBack, variant: 'ghost' }],
    };
  }

  const { children, ...content } = contentOf(question);
  return (
    <Dialog
      {...content}
      onDismiss={controller.dismissQuestion}
    >
      <JobNews />
      {children}
    </Dialog>
  );
}
