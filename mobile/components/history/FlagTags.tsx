import { useTranslation } from 'react-i18next';

import type { Decision } from '@psf/core';

import { Tag } from '@/components/ui/Tag';
import { flagLabel } from '@/lib/attempts/wording';

interface FlagTagsProps {
  flags?: readonly string[];
  filing?: Decision;
}

export function FlagTags({ flags = [], filing }: FlagTagsProps) {
  const { t } = useTranslation();
  return (
    <>
      {filing && <Tag label={t('history.record.filed')} />}
      {flags.map((flag) => (
        <Tag
          key={flag}
          label={flagLabel(flag)}
          variant="warning"
        />
      ))}
    </>
  );
}
