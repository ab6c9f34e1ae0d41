import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { outcomeText } from '@/lib/attempts/wording';
import { exceptionLines, measurementsOf } from '@/lib/history/attemptSections';
import { type AttemptView, attemptTimeText } from '@/lib/history/attemptView';

import { FlagTags } from './FlagTags';

interface AttemptRowProps {
  attempt: AttemptView;
  /** Lines under the outcome, such as the job, in a list that spans jobs. */
  context?: string[];
  /** A tag ahead of the flags. */
  tag?: ReactNode;
  onPress: () => void;
}

export function AttemptRow({
  attempt,
  context = [],
  tag,
  onPress,
}: AttemptRowProps) {
  const { t } = useTranslation();
  const { distance } = measurementsOf(attempt);
  const photos = t('history.photoCount', { count: attempt.photoIds.length });
  return (
    <ListRow
      title={outcomeText(attempt)}
      lines={[
        ...context,
        attemptTimeText(attempt),
        `${distance} · ${photos}`,
        ...exceptionLines(attempt).map((it) => `${it.label}: ${it.value}`),
      ]}
      onPress={onPress}
    >
      {(tag || attempt.filing || Boolean(attempt.flags?.length)) && (
        <>
          {tag}
          <FlagTags {...attempt} />
        </>
      )}
    </ListRow>
  );
}
