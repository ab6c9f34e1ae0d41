import { useTranslation } from 'react-i18next';

import { EXPORT_FORMATS } from '@psf/core';

import { Button } from '@/components/ui/Button';

import { Menu } from './Menu';
import type { ListProps } from './types';

export function ExportMenu({ list: { exporting, total } }: ListProps) {
  const { t } = useTranslation();
  return (
    <Menu
      title={t('desk.export.action')}
      options={EXPORT_FORMATS.map((value) => ({
        value,
        label: t(`desk.export.${value}`),
      }))}
      onChoose={exporting.start}
    >
      {(open) => (
        <Button
          label={t('desk.export.action')}
          icon="download"
          variant="secondary"
          size="small"
          loading={exporting.isBusy}
          disabled={total?.total === 0}
          onPress={open}
        />
      )}
    </Menu>
  );
}
