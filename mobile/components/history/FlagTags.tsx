import { useTranslation } from 'react-i18next';

import type { AmendmentMarks, Decision } from '@psf/core';

import { Tag } from '@/components/ui/Tag';
import { flagLabel } from '@/lib/attempts/wording';

interface FlagTagsProps extends Partial<AmendmentMarks> {
  flags?: readonly string[];
  filing?: Decision;
}

/** What has been done to an attempt, and then its flags. */
export function FlagTags({
  flags = [],
  filing,
  isVoid,
  isCorrected,
  lastMove,
  isReviewed,
}: FlagTagsProps) {
  const { t } = useTranslation();
  return (
    <>
      {isVoid && (
        <Tag
          label={t('amendments.mark.void')}
          variant="neutral"
        />
      )}
      {isCorrected && <Tag label={t('amendments.mark.corrected')} />}
      {lastMove && <Tag label={t('amendments.mark.moved')} />}
      {isReviewed && (
        <Tag
          label={t('amendments.mark.reviewed')}
          variant="success"
        />
      )}
      {filing && <Tag label={t('history.record.filed')} />}
      {flags.map((flag) => (
        <Tag
          key={flag}
          label={flagLabel(flag)}
          variant={isReviewed || isVoid ? 'plain' : 'warning'}
        />
      ))}
    </>
  );
}
