import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { type Draft, answerTo } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/Field';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { outcomeText } from '@/lib/attempts/wording';
import { recordedTime } from '@/lib/utils/timeText';

interface ResumePromptProps {
  draft: Draft;
  onResume: () => void;
  onDiscard: () => Promise<void>;
}

/** Shows what an unfinished attempt holds before asking what to do with it. */
export function ResumePrompt({
  draft,
  onResume,
  onDiscard,
}: ResumePromptProps) {
  const { t } = useTranslation();
  const [discard, setDiscard] = useState<'idle' | 'busy' | 'failed'>('idle');
  const { outcome, nonServiceReason, basis } = draft;
  const notes = answerTo(draft, 'notes');

  function handleDiscard() {
    setDiscard('busy');
    onDiscard().catch(() => setDiscard('failed'));
  }

  return (
    <Screen
      title={t('attempts.title')}
      subtitle={`${basis.recipientName} · ${basis.addressLine}`}
      footer={
        <Button
          label={t('attempts.resume.resume')}
          disabled={discard === 'busy'}
          onPress={onResume}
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
        loading={discard === 'busy'}
        onPress={handleDiscard}
      />
      {discard === 'failed' && (
        <ErrorLine>{t('attempts.resume.discardFailed')}</ErrorLine>
      )}
    </Screen>
  );
}
