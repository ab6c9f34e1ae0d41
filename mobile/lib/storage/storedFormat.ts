import type { AnySchema } from 'yup';

/** Turns a value of one version into a value of the next. */
type Migration = (value: never) => unknown;

/**
 * One kind of stored value. It starts at version 1, and each migration raises
 * the version by one. A released migration is never changed or removed.
 */
export class StoredFormat<Value> {
  readonly version: number;
  private readonly migrations: readonly Migration[];
  private readonly schema: AnySchema | undefined;

  constructor(options: { migrations: Migration[]; schema?: AnySchema }) {
    this.version = options.migrations.length + 1;
    this.migrations = options.migrations;
    this.schema = options.schema;
  }

  /** Null for a value that is damaged, or that a later release wrote. */
  upgrade(version: number, stored: unknown): Value | null {
    if (!(version >= 1 && version <= this.version)) return null;
    const value = this.migrations
      .slice(version - 1)
      .reduce((older, migrate) => migrate(older as never), stored);
    const isValid = this.schema?.isValidSync(value ?? null, { strict: true });
    return isValid === false ? null : (value as Value);
  }

  encode(value: Value) {
    return JSON.stringify({ version: this.version, value });
  }

  /** Null for text that is missing or damaged, or that a later release wrote. */
  decode(text: string | null): Value | null {
    try {
      const { version, value } = JSON.parse(text ?? '');
      return this.upgrade(version, value);
    } catch {
      return null;
    }
  }
}
