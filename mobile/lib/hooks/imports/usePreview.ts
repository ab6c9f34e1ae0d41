import { useEffect, useMemo, useState } from 'react';

import { useNavigation } from '@react-navigation/native';

import { type Control, useWatch } from 'react-hook-form';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useApi } from '@/lib/hooks/useApi';
import { useObservable } from '@/lib/hooks/useObservable';
import { sharedChoices } from '@/lib/imports/importForm';
import { createPreviewer, isSameQuestion } from '@/lib/imports/previewer';
import { groupRows, shownRows } from '@/lib/imports/rows';
import type { JobValues } from '@/lib/office/jobForm';

import type { SheetChoices } from './useSheetChoices';

function useSharedChoices(control: Control<JobValues>) {
  const [clientId, assignedUserId, typedDate, typedDocuments] = useWatch({
    control,
    name: ['clientId', 'assignedUserId', 'dueDate', 'documents'],
  });
  const dueDate = useDebouncedValue(typedDate);
  const documents = useDebouncedValue(typedDocuments);
  return {
    shared: sharedChoices({ clientId, assignedUserId, dueDate, documents }),
    isTyping: dueDate !== typedDate || documents !== typedDocuments,
  };
}

/** Calls back on each return from another screen. */
function useOnReturn(onReturn: () => void) {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', onReturn),
    [navigation, onReturn]
  );
}

/** The backend's preview of a sheet. The last one stays in view until the next is here. */
export function usePreview(
  { sheet: { rows }, layout, edits }: SheetChoices,
  control: Control<JobValues>
) {
  const api = useApi();
  const [previewer] = useState(() => createPreviewer(api.previewImport));
  const [round, setRound] = useState(0);
  const renew = () => setRound((count) => count + 1);
  // An address file or a duplicate's job may have been changed there.
  useOnReturn(renew);

  const { shared, isTyping } = useSharedChoices(control);
  const question = { rows, choices: { ...shared, ...layout }, edits, round };
  useEffect(() => void previewer.ask(question));

  const state = useObservable(previewer.state);
  const answer = state.answer?.question.rows === rows ? state.answer : null;
  const groups = useMemo(
    () =>
      groupRows(answer ? shownRows(answer.preview, answer.question.edits) : []),
    [answer]
  );
  return {
    answer,
    groups,
    failure: state.failure,
    isCurrent:
      answer !== null && !isTyping && isSameQuestion(answer.question, question),
    renew,
  };
}
