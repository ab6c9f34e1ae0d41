import { useTranslation } from 'react-i18next';

import { isKnownFlag } from '@psf/core';

import { Tag } from '@/components/ui/Tag';

export function FlagTags({ flags = [] }: { flags?: readonly string[] }) {
  const { t } = useTranslation();
  return flags.map((flag) => (
    <Tag
      key={flag}
      label={isKnownFlag(flag) ? t(`fields.flag.${flag}`) : flag}
      variant="warning"
    />
  ));
}
