import { View } from 'react-native';

import type { Job } from '@psf/core';

import { JobTags, useJobFigures } from '@/components/jobs/JobSummary';
import { StatusTag } from '@/components/jobs/StatusTag';
import {
  Assignee,
  JobChangeButtons,
} from '@/components/office/JobOfficeActions';
import { LabeledValue } from '@/components/ui/LabeledValue';

/** Where a job stands, beside the buttons that change that. */
export function StandingStrip({ job }: { job: Job }) {
  const figures = useJobFigures(job);
  return (
    <View className="flex-row flex-wrap items-center gap-x-8 gap-y-2 rounded-md bg-soft px-4 py-3">
      <View className="flex-row gap-1.5">
        <StatusTag status={job.status} />
        <JobTags job={job} />
      </View>
      {figures.map((figure) => (
        <LabeledValue
          key={figure.label}
          {...figure}
        />
      ))}
      <View className="max-w-64">
        <Assignee job={job} />
      </View>
      <View className="ml-auto max-w-full flex-row flex-wrap gap-2">
        <JobChangeButtons job={job} />
      </View>
    </View>
  );
}
