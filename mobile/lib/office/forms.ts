import { t } from 'i18next';
import {
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
  get,
  set,
} from 'react-hook-form';
import { type AnyObjectSchema, ValidationError } from 'yup';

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

/** The first message for a path comes last, so that it wins. */
async function schemaErrors(schema: AnyObjectSchema, input: FieldValues) {
  try {
    await schema.validate(input, { abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return [...error.inner].reverse();
  }
}

/**
 * Validates the body that a form would send, with the backend's own schema.
 * `inputErrors` adds messages, by field, for text that cannot be parsed.
 */
export function resolverFor<Values extends FieldValues>(
  schema: AnyObjectSchema,
  toInput: (values: Values) => FieldValues,
  inputErrors?: (values: Values) => Record<string, string>,
  fieldFor = fieldForPath
): Resolver<Values> {
  return async (values) => {
    const found = await schemaErrors(schema, toInput(values));
    const messages = [
      ...found.map(({ path = '', message }) => [
        fieldFor(path),
        isBlank(values[path]) ? t('office.form.required') : message,
      ]),
      ...Object.entries(inputErrors?.(values) ?? {}),
    ];
    if (messages.length === 0) return { values, errors: {} };
    const errors: FieldErrors<Values> = {};
    for (const [field = '', message] of messages) {
      set(errors, field, { type: 'validate', message });
    }
    return { values: {}, errors };
  };
}

/** Puts each message on its field. False if the form has none of those fields. */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  errors: (readonly [field: string, message: string])[]
) {
  const own = errors.filter(
    ([field]) => get(form.getValues(), field) !== undefined
  );
  for (const [field, message] of own) {
    form.setError(field as Path<Values>, { message }, { shouldFocus: true });
  }
  return own.length > 0;
}

/** Compares form values, whose keys are always in the same order. */
export const isEqual = (a: unknown, b: unknown) =>
  JSON.stringify(a) === JSON.stringify(b);

export const changedFields = <Values extends object>(
  opened: Values,
  mine: Values
) =>
  Object.fromEntries(
    Object.entries(mine).filter(
      ([field, value]) => !isEqual(value, opened[field as keyof Values])
    )
  ) as Partial<Values>;

/**
 * Takes the whole form state, because its `errors` are changed in place, which
 * the React Compiler would not notice.
 */
export const errorAt = (
  state: { errors: object },
  field: string
): { message?: string } | undefined => get(state.errors, field);

/** The labels of the fields that hold an error, in the order of `labels`. */
export const invalidFieldLabels = (
  state: { errors: object },
  labels: Record<string, string>
) =>
  Object.entries(labels)
    .filter(([field]) => errorAt(state, field))
    .map(([, label]) => label);
