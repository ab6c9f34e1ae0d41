import { AccessibilityInfo, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { addressText } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Planner } from '@/lib/hooks/plan/usePlan';
import { chooseDoor, moveStop } from '@/lib/plan/planChanges';
import { stopTitle } from '@/lib/plan/planText';
import type { PlanView, StopAhead, StopJob } from '@/lib/plan/stops';
import type { Door } from '@/lib/plan/workload';
import { addressKindText } from '@/lib/utils/addressText';

interface DoorChoicesProps {
  job: StopJob;
  onChoose: (door: Door) => void;
}

function DoorChoices({ job, onChoose }: DoorChoicesProps) {
  const { t } = useTranslation();
  const { doors } = job.known;
  if (doors.length < 2) return null;
  const label = t('plan.stop.addressOf', { name: job.known.job.recipientName });
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="gap-2 pb-2"
    >
      <Text variant="strong">{label}</Text>
      {doors.map((door) => (
        <ChoiceRow
          key={door.key}
          label={addressKindText(door.address.addressKind ?? 'other')}
          detail={addressText(door.address)}
          isChosen={door === job.door}
          onPress={() => onChoose(door)}
        />
      ))}
    </View>
  );
}

interface StopSheetProps {
  stop: StopAhead;
  view: PlanView;
  change: Planner['change'];
  onSkip: () => void;
  onClose: () => void;
}

/** Earlier and Later leave it open, so that they stay under the thumb. */
export function StopSheet(props: StopSheetProps) {
  const { stop, view, change, onSkip, onClose } = props;
  const { t } = useTranslation();
  const { ahead, done } = view;
  const at = ahead.indexOf(stop);
  const last = ahead.length - 1;

  function placeText(index: number) {
    const before = ahead.filter((it) => it !== stop)[index - 1];
    const first = done.length + 1;
    const numbers = { number: first + index, last: first + last };
    return before
      ? t('plan.stop.placeAfter', { ...numbers, address: stopTitle(before) })
      : t('plan.stop.placeNext', numbers);
  }

  const mover = (to: number, shouldClose = false) => ({
    variant: 'secondary' as const,
    className: 'grow basis-[8rem]',
    disabled: to === at || to < 0 || to > last,
    onPress() {
      change((plan, workload) => moveStop(plan, workload, stop.id, to));
      AccessibilityInfo.announceForAccessibility(placeText(to));
      if (shouldClose) onClose();
    },
  });

  return (
    <Sheet
      title={stopTitle(stop)}
      onClose={onClose}
    >
      {stop.waiting.map((job) => (
        <DoorChoices
          key={job.planned.jobId}
          job={job}
          onChoose={(door) => {
            change((plan) => chooseDoor(plan, { ...job, door }));
            onClose();
          }}
        />
      ))}
      <Text
        role="status"
        variant="value"
        tone="strong"
        numberOfLines={1}
      >
        {placeText(at)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('plan.stop.earlier')}
          icon="up"
          {...mover(at - 1)}
        />
        <Button
          label={t('plan.stop.laterButton')}
          icon="down"
          {...mover(at + 1)}
        />
        <Button
          label={t('plan.stop.goNext')}
          {...mover(0, true)}
        />
        <Button
          label={t('plan.stop.goLast')}
          {...mover(last, true)}
        />
      </View>
      <Button
        label={t('plan.stop.skipThis')}
        variant="outline"
        onPress={onSkip}
      />
    </Sheet>
  );
}
