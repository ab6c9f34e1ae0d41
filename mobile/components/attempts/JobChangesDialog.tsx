import { View } from 'react-native';

import { t } from 'i18next';

import { type Draft, type Job, answerTo } from '@psf/core';

import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useRules } from '@/lib/hooks/useJobs';
import {
  findDraftChanges,
  withNewDetails,
  withOldDetails,
} from '@/lib/jobs/jobChanges';

function Side({ side, value }: { side: 'old' | 'new'; value: string }) {
  return (
    <View
      accessible
      className="flex-1"
    >
      <Text
        variant="caption"
        tone="muted"
      >
        {t(`attempts.resume.changes.${side}`)}
      </Text>
      <Text tone="strong">{value || t('attempts.resume.changes.none')}</Text>
    </View>
  );
}

interface JobChangesDialogProps {
  draft: Draft;
  job: Job;
  onChoose: (draft: Draft) => void;
  onDismiss: () => void;
}

/** Shows what the office changed, old beside new, and asks which to record. */
export function JobChangesDialog(props: JobChangesDialogProps) {
  const { draft, job, onChoose, onDismiss } = props;
  const changes = findDraftChanges(draft, job);
  const oldDraft = withOldDetails(draft, job);
  const newDraft = withNewDetails(draft, job, useRules());
  return (
    <Dialog
      title={t('attempts.resume.changes.title')}
      message={t('attempts.resume.changes.detail')}
      onDismiss={onDismiss}
      actions={[
        {
          label: t('attempts.resume.changes.keepOld'),
          onPress: () => onChoose(oldDraft),
        },
        {
          label: t('attempts.resume.changes.useNew'),
          onPress: () => onChoose(newDraft),
        },
      ]}
    >
      {changes.map(({ detail, before, after }) => (
        <View
          key={detail}
          className="border-t border-line pt-3"
        >
          <Text variant="strong">
            {t(`attempts.resume.changes.label.${detail}`)}
          </Text>
          <View className="flex-row gap-3">
            <Side
              side="old"
              value={before}
            />
            <Side
              side="new"
              value={after}
            />
          </View>
        </View>
      ))}
      {answerTo(oldDraft, 'notes') !== answerTo(newDraft, 'notes') && (
        <Text tone="muted">{t('attempts.resume.changes.movedToNotes')}</Text>
      )}
    </Dialog>
  );
}
