import { useState } from 'react';

import { t } from 'i18next';

import { type Draft, answerTo } from '@psf/core';

import { ConfirmDialog } from '@/components/sync/ConfirmDialog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formSubtitle } from '@/lib/attempts/addressWording';
import { outcomeText } from '@/lib/attempts/wording';
import { useJobClosure } from '@/lib/hooks/useJobClosure';
import { useJob } from '@/lib/hooks/useJobs';
import { findDraftChanges, hasDeclined } from '@/lib/jobs/jobChanges';
import { recordedTime } from '@/lib/utils/timeText';

import { ClosureBanner } from './ClosureBanner';
import { JobChangesDialog } from './JobChangesDialog';

interface ResumePromptProps {
  draft: Draft;
  onResume: (draft: Draft) => void;
  onDiscard: () => Promise<void>;
}

/** Shows what an unfinished attempt holds before asking what to do with it. */
export function ResumePrompt({
  draft,
  onResume,
  onDiscard,
}: ResumePromptProps) {
  const job = useJob(draft.jobId);
  const closure = useJobClosure(draft.jobId, job);
  const [question, setQuestion] = useState<'jobChanges' | 'discard'>();
  const { outcome, nonServiceReason, basis } = draft;
  const notes = answerTo(draft, 'notes');
  const changes = job ? findDraftChanges(draft, job) : [];
  const isDecided = changes.length === 0 || (job && hasDeclined(draft, job));

  const dismiss = () => setQuestion(undefined);
  const showChanges = () => setQuestion('jobChanges');

  return (
    <Screen
      title={t('attempts.title')}
      subtitle={formSubtitle(draft)}
      footer={
        <Button
          label={t('attempts.resume.resume')}
          onPress={isDecided ? () => onResume(draft) : showChanges}
        />
      }
    >
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        tone="strong"
      >
        {t('attempts.resume.title')}
      </Text>
      {closure && <ClosureBanner closure={closure} />}
      {changes.length > 0 && (
        <Banner
          variant={isDecided ? 'plain' : 'warning'}
          title={t(`attempts.resume.${isDecided ? 'keptOld' : 'outOfDate'}`)}
          actionLabel={t('attempts.resume.compare')}
          onPress={showChanges}
        />
      )}
      <Card>
        <LabeledValue
          label={t('attempts.resume.started')}
          value={recordedTime(draft.createdAt, 'datetime', basis.zoneOffsets)}
        />
        <LabeledValue
          label={t('attempts.outcome')}
          value={
            outcome
              ? outcomeText({ outcome, nonServiceReason })
              : t('attempts.resume.noOutcome')
          }
        />
        <LabeledValue
          label={t('attempts.photos.label')}
          value={t('attempts.photos.countPastMin', {
            count: draft.photos.length,
          })}
        />
        {notes !== '' && (
          <LabeledValue
            label={t('fields.label.notes')}
            value={notes}
          />
        )}
      </Card>
      <Text tone="muted">{t('attempts.resume.discardDetail')}</Text>
      <Button
        label={t('attempts.resume.discard')}
        variant="danger"
        size="small"
        className="self-start"
        onPress={() => setQuestion('discard')}
      />
      {question === 'discard' && (
        <ConfirmDialog
          title={t('attempts.resume.discardTitle')}
          message={t('attempts.resume.discardLoses', {
            count: draft.photos.length,
          })}
          label={t('attempts.resume.discardAction')}
          cancelLabel={t('common.cancel')}
          isDestructive
          onConfirm={onDiscard}
          onClose={dismiss}
        />
      )}
      {question === 'jobChanges' && job && changes.length > 0 && (
        <JobChangesDialog
          draft={draft}
          job={job}
          onChoose={onResume}
          onDismiss={dismiss}
        />
      )}
    </Screen>
  );
}
