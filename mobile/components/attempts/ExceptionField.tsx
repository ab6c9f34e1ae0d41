import { t } from 'i18next';
import { useController } from 'react-hook-form';

import type { ExceptionKind } from '@psf/core';

import { Input } from '@/components/ui/Input';
import { Toggle } from '@/components/ui/Toggle';
import { exceptionName } from '@/lib/attempts/formValues';

import {
  useAttemptContext,
  useAttemptState,
  useFieldError,
} from './AttemptContext';
import { ScrollTarget } from './ScrollTarget';

function Claim({ kind }: { kind: ExceptionKind }) {
  const { controller } = useAttemptContext();
  const name = `${exceptionName(kind)}.statement` as const;
  const { control } = controller.form;
  const { value, onChange } = useController({ control, name }).field;
  const error = useFieldError(name);
  const isClaimed = useAttemptState(({ draft }) =>
    draft.exceptions.some((claim) => claim.kind === kind)
  );
  // An edit takes no new fix, so it could not be saved without this claim.
  const isSettled = useAttemptState(({ isEdit }) => isEdit && kind === 'noGps');

  return (
    <ScrollTarget name={name}>
      {!isSettled && (
        <Toggle
          label={t(`attempts.exception.${kind}.claim`)}
          hint={t('attempts.exception.hint')}
          isOn={isClaimed}
          onChange={(isOn) => controller.claimException(kind, isOn)}
        />
      )}
      {isClaimed && (
        <Input
          multiline
          label={t(`attempts.exception.${kind}.statement`)}
          hint={t('attempts.required')}
          error={error}
          value={value}
          onChangeText={onChange}
          autoComplete="off"
        />
      )}
    </ScrollTarget>
  );
}

/** Draws nothing unless a rule allows the exception, and it could be true. */
export function ExceptionField({ kind }: { kind: ExceptionKind }) {
  const isOffered = useAttemptState(({ offeredExceptions }) =>
    offeredExceptions.includes(kind)
  );
  return isOffered ? <Claim kind={kind} /> : null;
}
