import { View } from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { addressText } from '@psf/core';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { pressOnSpace } from '@/components/ui/spaceKey';
import { isZipCenter } from '@/lib/plan/stops';
import { pickOf } from '@/lib/plan/suggestion';
import type { Workload } from '@/lib/plan/workload';
import type { PhoneJob } from '@/lib/session/jobList';

import { JobLines } from './JobLines';

interface JobChoiceProps {
  job: PhoneJob;
  workload: Workload;
  now: number;
  isChosen: boolean;
  onToggle: (jobId: string) => void;
}

/** A checkbox. It has no label, so that a screen reader reads all of its lines. */
export function JobChoice(props: JobChoiceProps) {
  const { job, workload, now, isChosen, onToggle } = props;
  const { t } = useTranslation();
  const pick = pickOf(workload, job, now);
  const { known, door } = pick;
  const marks = [
    known.standing.hazard !== '' && t('jobs.label.hazard'),
    isZipCenter(door) && t('plan.pick.zipCenter'),
  ];
  const toggle = () => onToggle(job.id);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChosen}
      onPress={toggle}
      {...pressOnSpace(toggle)}
      className={clsx(
        'flex-row items-center gap-3 rounded-lg border px-4 py-3 active:opacity-70',
        isChosen ? 'border-accent' : 'border-line'
      )}
    >
      <View className="flex-1 gap-1">
        <Text
          variant="strong"
          tone="strong"
        >
          {job.recipientName}
        </Text>
        <Text variant="caption">{addressText(door.address)}</Text>
        <JobLines
          {...pick}
          marks={marks.filter((mark) => mark !== false)}
        />
      </View>
      <View
        className={clsx(
          'size-7 items-center justify-center rounded-sm border-[1.5px]',
          isChosen ? 'border-accent bg-lime' : 'border-edge'
        )}
      >
        {isChosen && (
          <Icon
            name="tick"
            color="onLime"
            size={20}
          />
        )}
      </View>
    </Pressable>
  );
}
