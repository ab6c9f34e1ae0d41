import type { AnySchema } from 'yup';

const FORMAT_VERSION = 1;

export const encodeStored = (value: object) =>
  JSON.stringify({ version: FORMAT_VERSION, value });

/** Null for text that is damaged, or was written in another version. */
export function decodeStored<Value>(
  text: string | null,
  outline: AnySchema
): Value | null {
  try {
    const { version, value } = JSON.parse(text ?? '');
    const isSound =
      version === FORMAT_VERSION &&
      outline.isValidSync(value ?? null, { strict: true });
    return isSound ? value : null;
  } catch {
    return null;
  }
}
