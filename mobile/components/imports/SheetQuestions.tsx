import { useTranslation } from 'react-i18next';

import { DATE_ORDERS, type ImportPreview } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import type { SheetImport } from '@/lib/hooks/imports/useSheetImport';

/** The backend's own words about the first date that could be read either way. */
const doubtOf = ({ rows }: ImportPreview) =>
  rows
    .flatMap(({ faults }) => faults)
    .find(({ field, choices }) => field === 'dueDate' && choices)?.message;

interface SheetQuestionsProps {
  work: SheetImport;
  preview: ImportPreview;
}

/** What is asked once about the whole sheet, instead of in each of its rows. */
export function SheetQuestions({ work, preview }: SheetQuestionsProps) {
  const { t } = useTranslation();
  const { dateOrder } = work.layout;
  return (
    <>
      {preview.missing.map((name) => (
        <Banner
          key={name}
          title={t(`imports.missing.${name}.title`)}
          detail={t(`imports.missing.${name}.detail`)}
        />
      ))}
      {preview.needsDateOrder && (
        <Banner
          title={t('imports.dateOrder.question')}
          detail={doubtOf(preview)}
        />
      )}
      {(preview.needsDateOrder || dateOrder) && (
        <ChipGroup label={t('imports.dateOrder.question')}>
          {DATE_ORDERS.map((order) => (
            <Chip
              key={order}
              label={t(`imports.dateOrder.order.${order}`)}
              isChosen={order === dateOrder}
              onPress={() => work.changeLayout({ dateOrder: order })}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
