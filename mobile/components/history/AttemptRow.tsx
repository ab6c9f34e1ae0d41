import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { distanceText, outcomeText } from '@/lib/attempts/wording';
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
  const distance = distanceText(attempt.distanceM, attempt.basis?.pinSource);
  const photos = t('history.photoCount', { count: attempt.photoIds.length });
  return (
    <ListRow
      title={outcomeText(attempt)}
      lines={[...context, attemptTimeText(attempt), `${distance} · ${photos}`]}
      onPress={onPress}
    >
      {(tag || Boolean(attempt.flags?.length)) && (
        <>
          {tag}
          <FlagTags flags={attempt.flags} />
        </>
      )}
    </ListRow>
  );
}
