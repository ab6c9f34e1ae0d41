import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { applyAmendments } from '@psf/core';

import { ListRow } from '@/components/ui/ListRow';
import { outcomeText } from '@/lib/attempts/wording';
import { exceptionLines, measurementsOf } from '@/lib/history/attemptSections';
import {
  type AttemptView,
  attemptAddressText,
  attemptHeading,
  attemptTimeText,
  movedFromText,
} from '@/lib/history/attemptView';

import { FlagTags } from './FlagTags';

interface AttemptRowProps {
  /** As it was recorded, with its amendments beside it. */
  original: AttemptView;
  /** Names the job and the author, for a list that spans jobs. */
  showsJob?: boolean;
  /** A tag ahead of the flags. */
  tag?: ReactNode;
  onPress: () => void;
}

export function AttemptRow({
  original,
  showsJob,
  tag,
  onPress,
}: AttemptRowProps) {
  const { t } = useTranslation();
  const attempt = applyAmendments(original);
  const { userName = '', filing, flags = [], amendments = [] } = attempt;
  const { distance } = measurementsOf(attempt);
  const photos = t('history.photoCount', { count: attempt.photoIds.length });
  return (
    <ListRow
      title={outcomeText(attempt)}
      isStruckOut={attempt.isVoid}
      lines={[
        ...(showsJob
          ? [
              attemptHeading(attempt),
              t('office.incoming.by', { name: userName }),
            ]
          : []),
        attemptTimeText(attempt),
        attemptAddressText(attempt),
        `${distance} · ${photos}`,
        ...exceptionLines(attempt).map((it) => `${it.label}: ${it.value}`),
        movedFromText(attempt),
      ].filter(Boolean)}
      onPress={onPress}
    >
      {(tag || filing || flags.length + amendments.length > 0) && (
        <>
          {tag}
          <FlagTags {...attempt} />
        </>
      )}
    </ListRow>
  );
}
