import {
  type ReactNode,
  createContext,
  use,
  useEffect,
  useEffectEvent,
} from 'react';

import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import type { SavingForm } from '@/lib/hooks/office/useEditor';
import { invalidFieldLabels } from '@/lib/office/forms';

import {
  FieldsToCheck,
  OfflineWarning,
  ResumedNote,
  SaveFailure,
} from './FormBanners';
import { ReviewDialog } from './ReviewDialog';

/** Whether the form around a dialog already asks before its screen is left. */
export const LeaveGuardContext = createContext(false);

/** Says so, once the record that a form opened has been deleted. */
export const GoneContext = createContext<string | undefined>(undefined);

interface FooterProps<Values extends FieldValues> {
  editor: SavingForm<Values>;
  /** By field, in the order that the form shows them. */
  labels: Record<string, string>;
}

function Footer<Values extends FieldValues>({
  editor,
  labels,
}: FooterProps<Values>) {
  const { t } = useTranslation();
  const state = useFormState({ control: editor.form.control });
  const goneMessage = use(GoneContext);
  return (
    <>
      {goneMessage ? (
        <Banner
          variant="danger"
          title={goneMessage}
          detail={t('office.form.cannotSave')}
        />
      ) : (
        <SaveFailure failure={editor.failure} />
      )}
      <FieldsToCheck labels={invalidFieldLabels(state, labels)} />
      <Button
        label={t('common.save')}
        loading={editor.isSaving}
        onPress={editor.submit}
      />
    </>
  );
}

interface EditorLayoutProps<
  Values extends FieldValues,
> extends FooterProps<Values> {
  title: string;
  subtitle?: string;
  /** Set once the record is saved or deleted, to leave without the discard dialog. */
  exit: (() => void) | undefined;
  children: ReactNode;
}

/** A full-screen form with a pinned Save, which asks before dropping edits. */
export function EditorLayout<Values extends FieldValues>({
  title,
  subtitle,
  exit,
  children,
  ...footer
}: EditorLayoutProps<Values>) {
  const { review } = footer.editor;
  const isFinished = exit !== undefined;
  const isGuarded = footer.editor.isDirty && !isFinished;
  const discardDialog = useLeaveGuard(isGuarded);
  const leave = useEffectEvent(() => exit?.());
  useEffect(() => {
    if (isFinished) leave();
  }, [isFinished]);

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={<Footer {...footer} />}
    >
      <OfflineWarning />
      {footer.editor.isResumed && <ResumedNote />}
      <LeaveGuardContext value={isGuarded}>{children}</LeaveGuardContext>
      {discardDialog ?? (review && <ReviewDialog review={review} />)}
    </Screen>
  );
}
