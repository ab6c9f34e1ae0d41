import type { TFunction } from 'i18next';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldsToCheck } from '@/components/office/FormBanners';
import { failureText } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { ErrorLine } from '@/components/ui/Field';
import type { SheetImport } from '@/lib/hooks/imports/useSheetImport';
import { invalidFieldLabels } from '@/lib/office/forms';
import { fieldErrorsOf, hasErrorCode } from '@/lib/office/saveErrors';

interface NoticeProps {
  work: SheetImport;
}

/** The first field's fault says more than a refusal's own message. */
function causeOf(error: unknown, t: TFunction) {
  const [place, fault] = fieldErrorsOf(error)[0] ?? [];
  if (!place) return failureText(error);
  if (place === 'assignedUserId')
    return `${t('imports.field.server')}: ${fault}`;
  return /^(Cell|Row) /.test(place) ? `${place}: ${fault}` : fault;
}

export function PreviewFailure({ work }: NoticeProps) {
  const { t } = useTranslation();
  if (!work.failure) return null;
  return (
    <Banner
      variant="danger"
      title={t('imports.preview.failed')}
      detail={causeOf(work.failure, t)}
      actionLabel={t('common.retry')}
      onPress={work.renew}
    />
  );
}

/** Why Import did nothing, or cannot be pressed. It stands beside that button. */
export function ImportNotices({ work }: NoticeProps) {
  const { t } = useTranslation();
  const { sending } = work;
  const failure = sending.phase === 'editing' && sending.failure;
  return (
    <>
      {work.failure ? (
        <PreviewFailure work={work} />
      ) : failure ? (
        <Banner
          variant="danger"
          title={t('imports.send.failed')}
          detail={
            hasErrorCode('stale', failure)
              ? t('imports.send.stale')
              : causeOf(failure, t)
          }
        />
      ) : null}
      <ErrorLine>{work.obstacle}</ErrorLine>
    </>
  );
}

/** On a phone, the fields and rows that need mending may be a long way off. */
export function OutOfSight({ work }: NoticeProps) {
  const { t } = useTranslation();
  const state = useFormState({ control: work.form.control });
  const labels = invalidFieldLabels(state, {
    clientId: t('jobs.label.clientId'),
    assignedUserId: t('imports.field.server'),
    dueDate: t('jobs.label.dueDate'),
    documents: t('jobs.label.documents'),
    receivedAt: t('jobs.label.receivedAt'),
  });
  const count = work.groups.fault.length;
  return (
    <>
      <FieldsToCheck labels={labels} />
      {count > 0 && (
        <Banner
          variant="danger"
          title={t('imports.preview.faults', { count })}
          actionLabel={t('imports.preview.mend')}
          onPress={work.openFirstFault}
        />
      )}
    </>
  );
}
