import { fieldErrorsOf, hasErrorCode } from './saveErrors';

interface Calls<Input, Saved> {
  create: (input: Input & { id: string }) => Promise<Saved>;
  update: (id: string, input: Input) => Promise<Saved>;
}

/** What a form is over: a record as it was opened, or else a new one. */
export interface SaveTarget<Saved> {
  opened: Saved | undefined;
  newId: string;
}

/**
 * Changes the opened record if nobody else has since, or creates one record
 * however often it is tried. If a reply was lost and the form edited since,
 * the record that the first try made is amended.
 */
export function createOrUpdate<
  Input,
  Saved extends { id: string; updatedAt?: string },
>(
  { create, update }: Calls<Input, Saved>,
  input: Input,
  { opened, newId }: SaveTarget<Saved>
) {
  if (opened) {
    return update(opened.id, { ...input, updatedAt: opened.updatedAt });
  }
  return create({ ...input, id: newId }).catch((error: unknown) => {
    const isOurs =
      hasErrorCode('conflict', error) && fieldErrorsOf(error).length === 0;
    if (!isOurs) throw error;
    return update(newId, input);
  });
}
