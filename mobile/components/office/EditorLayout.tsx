import {
  type ReactNode,
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import { View } from 'react-native';

import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useIsAtDesk } from '@/components/ui/desk';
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
  children,
}: FooterProps<Values> & { children: ReactNode }) {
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
      {children}
    </>
  );
}

interface SaveButtonsProps {
  isSaving: boolean;
  /** Which was pressed last. Undefined for a form that has only Save. */
  isAddingAnother: boolean | undefined;
  onSave: (isAddingAnother: boolean) => void;
}

function SaveButtons({ isSaving, isAddingAnother, onSave }: SaveButtonsProps) {
  const { t } = useTranslation();
  const isAtDesk = useIsAtDesk();
  const save = (className?: string) => (
    <Button
      label={t('common.save')}
      loading={isSaving && !isAddingAnother}
      className={className}
      onPress={() => onSave(false)}
    />
  );
  if (isAddingAnother === undefined) return save();
  return (
    <View className="flex-row justify-end gap-2">
      <Button
        label={t('jobEditor.saveAndAddAnother')}
        variant="secondary"
        loading={isSaving && isAddingAnother}
        className="shrink"
        onPress={() => onSave(true)}
      />
      {save(isAtDesk ? 'min-w-32' : 'grow')}
    </View>
  );
}

interface EditorLayoutProps<
  Values extends FieldValues,
> extends FooterProps<Values> {
  title: string;
  subtitle?: string;
  /** Set once the record is saved or deleted, to leave without the discard dialog. */
  exit: (() => void) | undefined;
  /** Offers "Save and add another", after which it is called in place of `exit`. */
  onAddAnother?: () => void;
  isWide?: boolean;
  children: ReactNode;
}

/** A full-screen form with a pinned Save, which asks before dropping edits. */
export function EditorLayout<Values extends FieldValues>({
  title,
  subtitle,
  exit,
  onAddAnother,
  isWide,
  children,
  ...footer
}: EditorLayoutProps<Values>) {
  const { review, isSaving, submit } = footer.editor;
  const [isAddingAnother, setIsAddingAnother] = useState(false);
  const isFinished = exit !== undefined;
  const isGuarded = footer.editor.isDirty && !isFinished;
  const discardDialog = useLeaveGuard(isGuarded);
  const leave = useEffectEvent(() =>
    (isAddingAnother ? onAddAnother : exit)?.()
  );
  useEffect(() => {
    if (isFinished) leave();
  }, [isFinished]);

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      isWide={isWide}
      footer={
        <Footer {...footer}>
          <SaveButtons
            isSaving={isSaving}
            isAddingAnother={onAddAnother && isAddingAnother}
            onSave={(isAnother) => {
              if (isSaving || isFinished) return;
              setIsAddingAnother(isAnother);
              submit();
            }}
          />
        </Footer>
      }
    >
      <OfflineWarning />
      {footer.editor.isResumed && <ResumedNote />}
      <LeaveGuardContext value={isGuarded}>{children}</LeaveGuardContext>
      {discardDialog ?? (review && <ReviewDialog review={review} />)}
    </Screen>
  );
}
