import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { type Attempt, applyAmendments, offsetsOfRecord } from '@psf/core';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { outcomeText } from '@/lib/attempts/wording';
import { amendmentEntries } from '@/lib/history/amendmentEntries';
import { answerLines, exceptionLines } from '@/lib/history/attemptSections';
import { attemptAddressText } from '@/lib/history/attemptView';
import { recordedTime } from '@/lib/utils/timeText';

import { AmendmentCard } from './AmendmentCard';
import { AttemptLines } from './AttemptLines';

/** Drawn only where the record above it no longer reads the same. */
function Original({ original }: { original: Attempt }) {
  const { t } = useTranslation();
  const attempt = applyAmendments(original);
  if (!attempt.isCorrected && !attempt.lastMove) return null;
  const zone = offsetsOfRecord(attempt);
  return (
    <Card variant="soft">
      <View>
        <Text
          variant="caption"
          tone="muted"
        >
          {t('amendments.original')}
        </Text>
        <Text variant="strong">{outcomeText(original)}</Text>
        <Text>{recordedTime(original.attemptedAt, 'datetime', zone)}</Text>
        <Text>{attemptAddressText(original)}</Text>
      </View>
      {attempt.isCorrected && (
        <AttemptLines
          lines={[...exceptionLines(original), ...answerLines(original)]}
        />
      )}
    </Card>
  );
}

/** The original, and then each amendment. Draws nothing if there is none. */
export function Amendments({ original }: { original: Attempt }) {
  const { t } = useTranslation();
  const entries = amendmentEntries(original);
  if (entries.length === 0) return null;
  return (
    <Section title={t('amendments.title')}>
      <Original original={original} />
      {entries.map((entry) => (
        <AmendmentCard
          key={entry.id}
          entry={entry}
        />
      ))}
    </Section>
  );
}
