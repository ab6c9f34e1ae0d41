import type { ReactNode } from 'react';

import { NAME_FIELD } from '@/lib/attempts/nameTyping';

import { AnswerInput } from './AnswerInput';
import {
  useAnswer,
  useAttemptContext,
  useAttemptState,
  useFieldError,
} from './AttemptContext';
import { ScrollTarget } from './ScrollTarget';
import { WarningsBeside } from './WarningBanners';

interface AnswerFieldProps {
  field: string;
  hint?: string;
  /** Shown above the field, and scrolled into view with it. */
  above?: ReactNode;
}

/** The open form's answer to one field, with the warnings that it causes. */
export function AnswerField({ field, hint, above }: AnswerFieldProps) {
  const { name, value, onChange } = useAnswer(field);
  const error = useFieldError(name);
  const { controller } = useAttemptContext();
  const recipientKind = useAttemptState(
    ({ draft }) => draft.basis.recipientKind
  );
  const isName = field === NAME_FIELD;
  const recipientName = useAttemptState(({ draft }) =>
    isName && draft.outcome === 'personal'
      ? draft.basis.recipientName
      : undefined
  );

  return (
    <ScrollTarget name={name}>
      {above}
      <AnswerInput
        field={field}
        hint={hint}
        error={error}
        value={value}
        onChange={onChange}
        onBlur={isName ? controller.leaveName : undefined}
        recipientName={recipientName}
        recipientKind={recipientKind}
      />
      <WarningsBeside field={field} />
    </ScrollTarget>
  );
}
