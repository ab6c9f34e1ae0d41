import { AlreadyCreatedError, fieldErrorsOf, hasErrorCode } from './saveErrors';

interface Calls<Input, Saved> {
  create: (input: Input & { id: string }) => Promise<Saved>;
  update: (id: string, input: Input) => Promise<Saved>;
}

/** The record that a form opened, or else the id to create one under. */
export interface SaveTarget<Saved> {
  opened: Saved | undefined;
  newId: string;
}

/** Updates the opened record unless someone else has, or creates a new one. */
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
  return create({ ...input, id: newId }).catch((error: Error) => {
    const isAlreadyCreated =
      hasErrorCode('conflict', error) && fieldErrorsOf(error).length === 0;
    throw isAlreadyCreated
      ? new AlreadyCreatedError(newId, error.message)
      : error;
  });
}
