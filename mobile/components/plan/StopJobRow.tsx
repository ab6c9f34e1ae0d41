import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { attemptText, streetAndUnit } from '@/lib/plan/planText';
import type { StopJob } from '@/lib/plan/stops';
import { adviceOn } from '@/lib/plan/visitAdvice';
import type { Workload } from '@/lib/plan/workload';

import { JobLines } from './JobLines';

interface AttemptButtonProps extends Omit<ButtonProps, 'label' | 'onPress'> {
  job: StopJob;
}

/** The form starts on the address that was planned. */
export function AttemptButton({ job, ...look }: AttemptButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: jobId, recipientName: name } = job.known.job;
  const { addressId } = job.door;
  return (
    <Button
      label={t('jobs.detail.newAttempt')}
      spokenLabel={t('plan.stop.attemptFor', { name })}
      onPress={() => navigation.navigate('NewAttempt', { jobId, addressId })}
      {...look}
    />
  );
}

interface StopJobRowProps {
  job: StopJob;
  workload: Workload;
  now: number;
  showsUnit: boolean;
}

/** One of a stop's jobs. It opens Job Detail. */
export function StopJobRow({ job, workload, now, showsUnit }: StopJobRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { known, door, attempt } = job;
  const { id: jobId, recipientName } = known.job;
  const unit =
    showsUnit && (streetAndUnit(door.address).unit || t('plan.stop.noUnit'));
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('JobDetail', { jobId })}
      className="min-h-12 flex-row items-center gap-2 active:opacity-70"
    >
      {attempt && (
        <Icon
          name="tick"
          color="success"
          size={20}
        />
      )}
      <View className="flex-1 gap-1">
        <Text
          variant="strong"
          tone={attempt ? 'muted' : 'strong'}
        >
          {unit ? `${unit} · ${recipientName}` : recipientName}
        </Text>
        {attempt ? (
          <Text
            variant="caption"
            tone="muted"
          >
            {attemptText(attempt, door)}
          </Text>
        ) : (
          <JobLines
            {...{ known, door }}
            advice={adviceOn(workload, known, door, now)}
          />
        )}
      </View>
      <Icon
        name="forward"
        color="muted"
        size={20}
      />
    </Pressable>
  );
}
