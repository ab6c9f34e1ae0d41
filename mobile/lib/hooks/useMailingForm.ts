import { useEffect, useRef, useState } from 'react';

import { useMutation } from '@tanstack/react-query';

import { t } from 'i18next';
import { useForm, useFormState } from 'react-hook-form';

import { type Job, type Mailing, mailingInputSchema } from '@psf/core';

import { useToday } from '@/hooks/useToday';
import {
  type MailingValues,
  likelyAddress,
  mailingResolver,
  toMailingInput,
} from '@/lib/mailings/mailingForm';
import type { ServiceToMail } from '@/lib/mailings/serviceToMail';
import { isEqual, showFieldErrors } from '@/lib/office/forms';
import { fieldErrorsOf, hasErrorCode } from '@/lib/office/saveErrors';
import { randomId } from '@/lib/services/ids/randomId';

import type { SavingForm } from './office/useEditor';
import { useResumableForm, useUnsavedForm } from './office/useUnsavedForms';
import { useApi } from './useApi';
import { useJobChanged } from './useJobChanged';
import { useOwnJobChange } from './useOwnJobChange';
import { useSession } from './useSession';

/** A form for one new mailing. However often Save is pressed, it is recorded once. */
export function useMailingForm(
  job: Job,
  service: ServiceToMail | null,
  onSaved: (mailing: Mailing) => void
): SavingForm<MailingValues> {
  const api = useApi();
  const jobChanged = useJobChanged();
  const keepOwnChange = useOwnJobChange(job.id);
  const resumed = useUnsavedForm('mailing', job.id);
  const [id, setId] = useState(() => resumed?.newId ?? randomId());
  const [failure, setFailure] = useState<unknown>(null);
  const address = likelyAddress(job, service);
  const form = useForm<MailingValues>({
    defaultValues: {
      date: useToday(job.zoneOffsets),
      address,
      class: '',
      city: '',
      sender: useSession().user?.name ?? '',
      trackingNumber: '',
    },
    resolver: mailingResolver,
  });
  const { isDirty } = useFormState({ control: form.control });
  useResumableForm(form, resumed, () =>
    isDirty ? { kind: 'mailing', record: job, newId: id } : null
  );

  // The service's address may arrive after the form opens. The user's own stands.
  const proposed = useRef(address);
  useEffect(() => {
    if (
      address !== proposed.current &&
      form.getValues('address') === proposed.current
    ) {
      form.resetField('address', { defaultValue: address });
    }
    proposed.current = address;
  }, [address, form]);

  /** The backend holds this id with other values, which cannot be changed. */
  function startAnother() {
    setId(randomId());
    setFailure(new Error(t('mailings.recordedWithoutChanges')));
  }

  function showFailure(error: unknown) {
    // It may be only the reply that was lost.
    void jobChanged(job.id);
    if (hasErrorCode('conflict', error)) return startAnother();
    if (!showFieldErrors(form, fieldErrorsOf(error))) setFailure(error);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: async (values: MailingValues) => {
      const input = mailingInputSchema.cast({ ...toMailingInput(values), id });
      const mailing = await api.recordMailing(job.id, input);
      keepOwnChange();
      await jobChanged(job.id);
      return mailing;
    },
    onSuccess: (mailing, sent) =>
      isEqual(sent, form.getValues()) ? onSaved(mailing) : startAnother(),
    onError: showFailure,
  });

  return {
    form,
    isDirty,
    isResumed: resumed !== undefined,
    isSaving: isPending,
    failure,
    submit: () => {
      if (isPending) return;
      setFailure(null);
      void form.handleSubmit((values) => mutate(values))();
    },
  };
}
