import { useTranslation } from 'react-i18next';

import type { Flag } from '@psf/core';

import { Tag } from '@/components/ui/Tag';

export function FlagTags({ flags = [] }: { flags?: readonly Flag[] }) {
  const { t } = useTranslation();
  return flags.map((flag) => (
    <Tag
      key={flag}
      label={t(`fields.flag.${flag}`)}
      variant="warning"
    />
  ));
}
