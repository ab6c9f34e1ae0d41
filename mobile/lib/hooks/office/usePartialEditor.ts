import type { FieldValues } from 'react-hook-form';

import { changedFields } from '@/lib/office/forms';
import type { FormKind, RecordByFormKind } from '@/lib/office/unsavedForms';

import { type EditorOptions, useEditor } from './useEditor';

interface PartialEditorOptions<
  Values extends FieldValues,
  Kind,
  Saved,
> extends Omit<EditorOptions<Values, Kind, Saved>, 'valuesOf' | 'save'> {
  record: Saved;
  valuesOf: (record: Saved) => Values;
  send: (changed: Partial<Values>, opened: Saved) => Promise<Saved>;
}

/** An editor of a record that always exists, and takes only its changed fields. */
export function usePartialEditor<
  Values extends FieldValues,
  Kind extends FormKind,
>({
  valuesOf,
  send,
  ...options
}: PartialEditorOptions<Values, Kind, RecordByFormKind[Kind]>) {
  const { record } = options;
  const editor = useEditor<Values, Kind>({
    ...options,
    valuesOf: (opened) => valuesOf(opened ?? record),
    save: (values, target) => {
      const opened = target.opened ?? record;
      return send(changedFields(valuesOf(opened), values), opened);
    },
  });
  return { ...editor, opened: editor.opened ?? record };
}
