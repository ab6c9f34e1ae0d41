import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

/** Stands in for controls that work only in the tab that owns the outbox. */
export function OtherTabNote({ subject }: { subject: 'unsent' | 'history' }) {
  const { t } = useTranslation();
  return (
    <Text
      variant="caption"
      tone="muted"
    >
      {t(`tabs.${subject}`)}
    </Text>
  );
}
