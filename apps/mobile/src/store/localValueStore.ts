import { sumNumbers } from '@moonlap/domain';
import { z } from 'zod';
import { createEmitter } from './emitter';
import { parseJson } from './parseJson';
import type { StorageWriter } from './storageWriter';

/** A persisted value of one account that does not sync. */
export interface LocalValueDefinition<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Used while nothing is stored, or the stored value does not match `schema`. */
  defaultValue: Value;
  /** Counts items that are not sent yet. They show in the sync status, and sign-out keeps them. */
  countPending?(value: Value): number;
}

export type LocalValueUpdate<Value> = Value | ((previousValue: Value) => Value);

export function defineLocalValue<Value>(
  definition: LocalValueDefinition<Value>,
): LocalValueDefinition<Value> {
  return definition;
}

// The count is stored with the value, so that it is known without the value's definition.
const storedValueSchema = z.object({ value: z.unknown(), pendingCount: z.number() });

export class LocalValueStore {
  readonly changes = createEmitter();
  private readonly values = new Map<string, unknown>();
  private readonly pendingCounts = new Map<string, number>();
  /** Stored values that have not passed their definition's schema. */
  private readonly unverifiedValues = new Map<string, { text: string; value: unknown }>();

  constructor(
    private readonly keyPrefix: string,
    private readonly writer: StorageWriter,
    private readonly keepCorruptCopy: (storageKey: string, text: string) => void,
  ) {}

  addStoredValue(storageKey: string, text: string): void {
    const key = storageKey.slice(this.keyPrefix.length);
    const { data } = storedValueSchema.safeParse(parseJson(text));
    this.unverifiedValues.set(key, { text, value: data?.value });
    this.pendingCounts.set(key, data?.pendingCount ?? 0);
  }

  getValue<Value>({ key, schema, defaultValue }: LocalValueDefinition<Value>): Value {
    if (!this.values.has(key)) {
      const stored = this.unverifiedValues.get(key);
      const result = stored && schema.safeParse(stored.value);
      this.values.set(key, result?.success ? result.data : defaultValue);
      if (result?.success) {
        this.unverifiedValues.delete(key);
      }
    }
    return this.values.get(key) as Value;
  }

  setValue<Value>(definition: LocalValueDefinition<Value>, update: LocalValueUpdate<Value>): void {
    const previousValue = this.getValue(definition);
    const value = update instanceof Function ? update(previousValue) : update;
    if (value === previousValue) {
      return;
    }
    const { key } = definition;
    const storageKey = this.keyPrefix + key;
    const corruptValue = this.unverifiedValues.get(key);
    if (corruptValue) {
      this.keepCorruptCopy(storageKey, corruptValue.text);
      this.unverifiedValues.delete(key);
    }
    const pendingCount = definition.countPending?.(value) ?? 0;
    this.values.set(key, value);
    this.pendingCounts.set(key, pendingCount);
    this.writer.enqueueWrite(storageKey, () => JSON.stringify({ value, pendingCount }));
    this.changes.emit();
  }

  countPendingItems(): number {
    return sumNumbers([...this.pendingCounts.values()]);
  }
}
