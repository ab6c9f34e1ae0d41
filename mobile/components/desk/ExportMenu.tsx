import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { EXPORT_FORMATS } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsAtDesk } from '@/components/ui/desk';
import { totalText } from '@/lib/desk/listText';

import { Menu } from './Menu';
import type { ListProps } from './types';

/** A file goes to a client, so nobody may take it for the ticked jobs alone. */
function Scope({ list: { total, selection } }: ListProps) {
  const { t } = useTranslation();
  const isAtDesk = useIsAtDesk();
  if (!total) return null;
  const count = total.total;
  const { length } = selection.jobs;
  const isPartSelected = length > 0 && length < count;
  return (
    <Text
      variant="caption"
      tone={isPartSelected ? 'warning' : 'muted'}
      className={clsx(isAtDesk && 'mt-1 border-t border-line px-2 pb-1 pt-2')}
    >
      {t(isPartSelected ? 'desk.export.pastSelection' : 'desk.export.scope', {
        count,
        total: totalText(total),
      })}
    </Text>
  );
}

export function ExportMenu({ list }: ListProps) {
  const { t } = useTranslation();
  const { exporting, total } = list;
  return (
    <Menu
      title={t('desk.export.action')}
      options={EXPORT_FORMATS.map((value) => ({
        value,
        label: t(`desk.export.${value}`),
      }))}
      notice={<Scope list={list} />}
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
