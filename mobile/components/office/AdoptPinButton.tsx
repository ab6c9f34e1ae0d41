import { View } from 'react-native';

import { useMutation } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import {
  type Attempt,
  type Job,
  applyAmendments,
  betterPinFrom,
} from '@psf/core';

import { FailureBanner } from '@/components/sync/Failure';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { showConfirmation } from '@/components/ui/toast';
import { isUnconfirmed } from '@/lib/api/apiError';
import { lengthText } from '@/lib/attempts/wording';
import { useAdoptPin } from '@/lib/hooks/office/useAdoptPin';
import { useIsCoordinator } from '@/lib/hooks/useIsCoordinator';

import { PinDoubts } from './PinDoubts';

interface AdoptPinButtonProps {
  job: Job;
  attempt: Attempt;
  /** The page itself warns of a pin that has moved into another county. */
  isOnJobPage?: boolean;
}

type Offer = NonNullable<ReturnType<typeof betterPinFrom>>;

/** Draws nothing unless the attempt's position would be a better pin. */
export function AdoptPinButton({
  job,
  attempt,
  isOnJobPage,
}: AdoptPinButtonProps) {
  const { t } = useTranslation();
  const isCoordinator = useIsCoordinator();
  const adoptPin = useAdoptPin(job.id);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: ({ address: { lat, lon } }: Offer) =>
      adoptPin({ attemptId: attempt.id, from: { lat, lon } }),
    onSuccess: (_result, { movesM }) =>
      showConfirmation(
        t('addressFiles.adopt.done', { distance: lengthText(movesM) })
      ),
  });
  const offer = isCoordinator && betterPinFrom(job, applyAmendments(attempt));
  const failure = (
    <FailureBanner
      error={error}
      title={t('addressFiles.adopt.failed')}
    />
  );
  // If the offer went after a lost reply, the pin was moved.
  const wasMoved = isSuccess || isUnconfirmed(error);
  if (!offer && wasMoved) return !isOnJobPage && <PinDoubts job={job} />;
  if (!offer) return failure;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Button
          label={t('addressFiles.adopt.action')}
          variant="outline"
          size="small"
          loading={isPending}
          onPress={() => mutate(offer)}
        />
        <Text
          variant="caption"
          tone="muted"
          className="shrink"
        >
          {t(`addressFiles.adopt.moves.${offer.address.pinSource}`, {
            distance: lengthText(offer.movesM),
          })}
        </Text>
      </View>
      {failure}
    </View>
  );
}
