import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import type { UnmatchedDetail } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { JobForm } from '@/components/office/JobForm';
import { QueryPlaceholder } from '@/components/office/QueryPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { LostJobNotes } from '@/components/unmatched/LostJobNotes';
import {
  useUnmatched,
  useUnmatchedDecisions,
} from '@/lib/hooks/office/useUnmatched';

interface LostJobFormProps {
  unmatched: UnmatchedDetail;
  /** As it stands now, since a colleague may decide while the form is open. */
  latest: UnmatchedDetail;
  onDone: () => void;
}

function LostJobForm({ unmatched, latest, onDone }: LostJobFormProps) {
  const { t } = useTranslation();
  const { makeJob } = useUnmatchedDecisions(unmatched);
  return (
    <JobForm
      source={{
        id: unmatched.id,
        title: t('unmatched.make.action'),
        fields: { ...unmatched.lostJob, hazard: unmatched.attempt.hazard },
        renderNotes: (form) => (
          <LostJobNotes
            unmatched={latest}
            form={form}
          />
        ),
        save: makeJob,
        savedMessage: ({ attemptCount }) =>
          t('unmatched.make.done', { count: attemptCount }),
      }}
      exits={{ saved: onDone, deleted: onDone }}
    />
  );
}

/** The Job Editor, filled in from an unmatched attempt's snapshot. */
export default function MakeJobScreen({
  route,
  navigation,
}: ScreenProps<'MakeJob'>) {
  const { t } = useTranslation();
  const query = useUnmatched(route.params.unmatchedId, true);
  // Kept as it was opened, so that a save after a lost reply names the same job.
  const [opened, setOpened] = useState<UnmatchedDetail>();
  if (!opened && query.data && !query.isFetching) setOpened(query.data);

  if (opened) {
    return (
      <LostJobForm
        unmatched={opened}
        latest={query.data ?? opened}
        onDone={() => navigation.popTo('Unmatched')}
      />
    );
  }
  return (
    <Screen title={t('unmatched.make.action')}>
      <QueryPlaceholder
        query={query}
        offlineMessage={t('unmatched.offline')}
      />
    </Screen>
  );
}
