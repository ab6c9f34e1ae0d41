import { ArraySchema, ObjectSchema, Schema, type TestContext } from 'yup';

type Check = (value: unknown) => boolean;

/** All that the schemas' tests ask of their context, when none names a fault. */
const CONTEXT = {
  resolve: (limit: unknown) => limit,
  createError: () => false,
} as unknown as TestContext;

function checkOfParts(schema: Schema): Check {
  if (schema instanceof ArraySchema && schema.innerType) {
    const passes = quickCheck(schema.innerType);
    return (list) => (list as unknown[]).every(passes);
  }
  if (!(schema instanceof ObjectSchema)) return () => true;
  const fields = Object.entries(schema.fields).map(
    ([name, field]) => [name, quickCheck(field)] as const
  );
  return (record) =>
    fields.every(([name, passes]) =>
      passes((record as Record<string, unknown>)[name])
    );
}

/**
 * Runs a schema's own tests without yup's bookkeeping of paths and messages,
 * which is a quarter of an upload's work. It passes only what strict validation
 * would. For anything else, ask yup.
 */
export function quickCheck(schema: unknown): Check {
  if (!(schema instanceof Schema) || schema.deps.length > 0) return () => false;
  const { oneOf, notOneOf } = schema.describe();
  const partsPass = checkOfParts(schema);
  const tests = schema.tests.map(({ OPTIONS }) => OPTIONS);
  return (value) => {
    const isAbsent = value == null;
    const isAllowed = oneOf.length === 0 || oneOf.includes(value);
    return (
      schema.isType(value) &&
      (isAbsent ||
        (isAllowed && !notOneOf.includes(value) && partsPass(value))) &&
      tests.every(
        (test) =>
          (isAbsent && test?.skipAbsent) ||
          test?.test.call(CONTEXT, value, CONTEXT) === true
      )
    );
  };
}
