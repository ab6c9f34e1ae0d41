import { memo } from 'react';

import { View } from 'react-native';

import { clsx } from 'clsx';

import type { Job } from '@psf/core';

import { JobCardContent } from '@/components/jobs/JobCard';
import { CheckMark } from '@/components/table/Checkbox';
import { Card } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { pressOnSpace } from '@/components/ui/spaceKey';

interface OfficeJobCardProps {
  job: Job;
  serverName: string | undefined;
  /** Undefined unless jobs are being selected. */
  isSelected: boolean | undefined;
  onPress: (jobId: string) => void;
}

export const OfficeJobCard = memo(function OfficeJobCard({
  job,
  serverName,
  isSelected,
  onPress,
}: OfficeJobCardProps) {
  const handlePress = () => onPress(job.id);
  const content = (
    <JobCardContent job={job}>
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={2}
      >
        {[job.clientName, serverName].filter(Boolean).join(' · ')}
      </Text>
    </JobCardContent>
  );
  if (isSelected === undefined) {
    return <Card onPress={handlePress}>{content}</Card>;
  }
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={handlePress}
      {...pressOnSpace(handlePress)}
      className={clsx(
        'flex-row gap-3 rounded-lg border p-4 active:opacity-70',
        isSelected ? 'border-accent bg-chosen' : 'border-line'
      )}
    >
      <View className="pt-1">
        <CheckMark checked={isSelected} />
      </View>
      <View className="flex-1 gap-3">{content}</View>
    </Pressable>
  );
});
