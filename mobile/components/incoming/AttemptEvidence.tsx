import { View } from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { type IncomingAttempt, applyAmendments } from '@psf/core';

import { AmendmentCard } from '@/components/history/AmendmentCard';
import { AttemptLines } from '@/components/history/AttemptLines';
import { StoredPhotos } from '@/components/history/StoredPhotos';
import { AdoptPinButton } from '@/components/office/AdoptPinButton';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Text } from '@/components/ui/Text';
import { outcomeText } from '@/lib/attempts/wording';
import { amendmentEntries } from '@/lib/history/amendmentEntries';
import { attemptSections } from '@/lib/history/attemptSections';
import {
  attemptAddressText,
  attemptHeading,
  attemptTimeText,
} from '@/lib/history/attemptView';
import { flagReasons } from '@/lib/history/flagReasons';
import type { Review } from '@/lib/hooks/office/useReview';
import { useJobDetail } from '@/lib/hooks/useJobDetail';
import { useRules } from '@/lib/hooks/useJobs';

interface AttemptEvidenceProps {
  /** Its row, which names the job where the record does not. */
  row: IncomingAttempt;
  review: Review;
}

/** What a reviewer needs of an attempt: its flags and why, its note and its photos. */
export function AttemptEvidence({ row, review }: AttemptEvidenceProps) {
  const { t } = useTranslation();
  const { seen, isOpen } = review;
  const attempt = applyAmendments(seen);
  const hasFlags = attempt.flags.length > 0;
  const { job } = useJobDetail(attempt.jobId);
  const reasons = flagReasons(attempt, job, useRules());
  const { place, answers } = attemptSections(attempt);
  const measured = place.filter(({ id }) => id !== 'position');
  const tone = isOpen ? 'warning' : 'muted';
  return (
    <View className="gap-3">
      <View>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          tone="strong"
          isStruckOut={attempt.isVoid}
        >
          {outcomeText(attempt)}
        </Text>
        <Text variant="value">{attemptHeading(attempt, row)}</Text>
        <Text
          variant="caption"
          tone="muted"
        >
          {[
            t('office.incoming.by', { name: attempt.userName }),
            attemptTimeText(attempt),
            attemptAddressText(attempt),
            measured.map(({ value }) => value).join(' · '),
          ]
            .filter(Boolean)
            .join('\n')}
        </Text>
      </View>
      {hasFlags && (
        <View
          className={clsx(
            'gap-2 rounded-md p-3',
            isOpen ? 'bg-warningWash' : 'bg-soft'
          )}
        >
          {reasons.map(({ flag, label, reason }) => (
            <View
              key={flag}
              accessible
            >
              <Text
                variant="tag"
                tone={tone}
              >
                {label}
              </Text>
              {reason !== '' && (
                <Text
                  selectable
                  variant="caption"
                  tone={tone}
                >
                  {reason}
                </Text>
              )}
            </View>
          ))}
        </View>
      )}
      {attempt.notes !== '' && (
        <LabeledValue
          label={t('incoming.note')}
          value={attempt.notes}
        />
      )}
      {attempt.photoIds.length > 0 ? (
        <StoredPhotos
          jobId={attempt.jobId}
          attempt={attempt}
        />
      ) : (
        <Text
          variant="caption"
          tone="muted"
        >
          {t('history.photoCount', { count: 0 })}
        </Text>
      )}
      <AttemptLines lines={answers.filter(({ id }) => id !== 'notes')} />
      {amendmentEntries(seen).map((entry) => (
        <AmendmentCard
          key={entry.id}
          entry={entry}
        />
      ))}
      {job && (
        <AdoptPinButton
          job={job}
          attempt={seen}
        />
      )}
    </View>
  );
}
