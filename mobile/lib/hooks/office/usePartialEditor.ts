import { useState } from 'react';

import type { FieldValues } from 'react-hook-form';

import { isUnconfirmed } from '@/lib/api/apiError';
import { mergeFields } from '@/lib/office/forms';
import { fieldsToSend, withOwnSaves } from '@/lib/office/partialEdits';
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
  reload: (opened: Saved) => Promise<Saved>;
}

/** An editor of a record that always exists, and takes only its changed fields. */
export function usePartialEditor<
  Values extends FieldValues,
  Kind extends FormKind,
>({
  valuesOf,
  send,
  merge = mergeFields,
  ...options
}: PartialEditorOptions<Values, Kind, RecordByFormKind[Kind]>) {
  const { record } = options;
  const [unconfirmed, setUnconfirmed] = useState<Partial<Values>[]>([]);

  const editor = useEditor<Values, Kind>({
    ...options,
    valuesOf: (opened) => valuesOf(opened ?? record),
    merge: (opened, mine, theirs) =>
      merge(withOwnSaves(opened, theirs, unconfirmed), mine, theirs),
    save: (values, target) => {
      const opened = target.opened ?? record;
      const changed = fieldsToSend(valuesOf(opened), values, unconfirmed);
      return send(changed, opened).then(
        (saved) => {
          setUnconfirmed([]);
          return saved;
        },
        (error: unknown) => {
          if (isUnconfirmed(error)) setUnconfirmed((all) => [...all, changed]);
          throw error;
        }
      );
    },
  });

  return {
    ...editor,
    opened: editor.opened ?? record,
    // A form that was changed back may still differ from what is stored.
    isDirty: editor.isDirty || unconfirmed.length > 0,
  };
}
