import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export default function ImportJobsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('imports.title')}>{null}</Screen>;
}
