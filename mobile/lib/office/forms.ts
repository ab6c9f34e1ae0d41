import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

/** Form fields that go by another name in the API. */
const FIELD_NAMES: Record<string, string> = {
  lat: 'coordinates',
  lon: 'coordinates',
  requiredFields: 'questions',
};

/** The form field that shows the error for an API path, such as `documents[2]`. */
export function fieldForPath(path: string) {
  const name = path.replace(/[.[].*/, '');
  return FIELD_NAMES[name] ?? name;
}

const isBlank = (value: unknown) =>
  typeof value === 'string' && value.trim() === '';

const messageOf = (error: FieldErrors[string]): unknown =>
  Array.isArray(error) ? messageOf(error.find(Boolean)) : error?.message;

/**
 * Validates the body that a form would send, with the backend's own schema.
 * `inputErrors` adds messages, by field, for text that cannot be parsed.
 */
export function resolverFor<Values extends FieldValues>(
  schema: AnyObjectSchema,
  toInput: (values: Values) => FieldValues,
  inputErrors?: (values: Values) => Record<string, string>
): Resolver<Values> {
  const validate = yupResolver<FieldValues, unknown, FieldValues>(schema);
  return async (values) => {
    const { errors } = await validate(toInput(values), undefined, {
      fields: {},
      shouldUseNativeValidation: false,
    });
    const messages = [
      ...Object.entries<FieldErrors[string]>(errors).map(([path, error]) => [
        fieldForPath(path),
        isBlank(values[path]) ? t('office.form.required') : messageOf(error),
      ]),
      ...Object.entries(inputErrors?.(values) ?? {}),
    ];
    if (messages.length === 0) return { values, errors: {} };
    return {
      values: {},
      errors: Object.fromEntries(
        messages.map(([field, message]) => [
          field,
          { type: 'validate', message },
        ])
      ),
    };
  };
}

/** Compares form values, whose keys are always in the same order. */
export const isEqual = (a: unknown, b: unknown) =>
  JSON.stringify(a) === JSON.stringify(b);

/** Someone else's newer values, except in the fields that this user changed. */
export function mergeEdits<Values extends object>(
  opened: Values,
  mine: Values,
  theirs: Values
): Values {
  const merged = { ...theirs };
  for (const field of Object.keys(opened) as (keyof Values)[]) {
    if (!isEqual(mine[field], opened[field])) merged[field] = mine[field];
  }
  return merged;
}

/** Whether someone else changed a field to anything but what this user has. */
export const hasRemoteChanges = <Values extends object>(
  opened: Values,
  mine: Values,
  theirs: Values
) =>
  (Object.keys(opened) as (keyof Values)[]).some(
    (field) =>
      !isEqual(theirs[field], opened[field]) &&
      !isEqual(theirs[field], mine[field])
  );

/** The labels of the fields that hold an error, in the order of `labels`. */
export const invalidFieldLabels = (
  state: { errors: object },
  labels: Record<string, string>
) =>
  Object.entries(labels)
    .filter(([field]) => field in state.errors)
    .map(([, label]) => label);
