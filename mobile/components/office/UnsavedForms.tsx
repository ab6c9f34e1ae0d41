import { useState } from 'react';

import { CommonActions, useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { showConfirmation } from '@/components/ui/toast';
import { useUnsavedForms } from '@/lib/hooks/office/useUnsavedForms';
import { useIsCoordinator } from '@/lib/hooks/useIsCoordinator';
import {
  type FormKind,
  type UnsavedForm,
  isKind,
} from '@/lib/office/unsavedForms';

import { ClientDialog } from './ClientDialog';
import { PasswordDialog } from './PasswordDialog';
import { UserDialog } from './UserDialog';
import { VoidDialog } from './VoidDialog';

const FIELD_KINDS: FormKind[] = ['profile', 'correction', 'mailing', 'reason'];

/** Offers to resume each form that was open when the last session ended. */
export function UnsavedForms() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCoordinator = useIsCoordinator();
  // A coordinator who was made a server can no longer open the office's forms.
  const forms = useUnsavedForms().filter(
    ({ kind }) => isCoordinator || FIELD_KINDS.includes(kind)
  );
  const [open, setOpen] = useState<UnsavedForm>();

  const resume = (form: UnsavedForm) => {
    const id = form.record?.id;
    if (form.sourceId)
      navigation.navigate('MakeJob', { unmatchedId: form.sourceId });
    else if (form.kind === 'job')
      navigation.navigate('JobEditor', { jobId: id });
    else if (form.kind === 'rule')
      navigation.navigate('RuleEditor', { ruleId: id });
    else if (form.kind === 'import') navigation.navigate('ImportJobs');
    else if (form.kind === 'company') navigation.navigate('Company');
    else if (form.kind === 'wording' && id)
      navigation.navigate('Wording', { jurisdiction: id });
    else if (form.kind === 'profile' && id)
      navigation.navigate('Profile', { userId: id });
    else if (form.kind === 'mailing' && id)
      navigation.navigate('RecordMailing', { jobId: id });
    else if (isKind(form, 'correction') && form.record) {
      const { original, field } = form.record;
      navigation.navigate('CorrectAttempt', { original, field });
    } else if (isKind(form, 'reason') && form.record) {
      const { name, params } = form.record.screen;
      navigation.dispatch(CommonActions.navigate(name, params));
    } else setOpen(form);
  };
  const onClose = () => setOpen(undefined);
  const exits = {
    onClose,
    onSaved: () => {
      showConfirmation(t('office.kept.saved'));
      onClose();
    },
  };

  return (
    <>
      {forms.map((form) => (
        <Banner
          key={form.newId}
          title={t(`office.kept.${form.kind}`)}
          detail={t('office.kept.detail')}
          actionLabel={t('office.kept.resume')}
          onPress={() => resume(form)}
        />
      ))}
      {open && isKind(open, 'client') && (
        <ClientDialog
          client={open.record}
          {...exits}
        />
      )}
      {open && isKind(open, 'user') && (
        <UserDialog
          user={open.record}
          {...exits}
        />
      )}
      {open && isKind(open, 'password') && open.record && (
        <PasswordDialog
          user={open.record}
          {...exits}
        />
      )}
      {open && isKind(open, 'voiding') && open.record && (
        <VoidDialog
          unmatched={open.record}
          onClose={onClose}
        />
      )}
    </>
  );
}
