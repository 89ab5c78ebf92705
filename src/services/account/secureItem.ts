import * as v from 'valibot';

import type { SecureStorage } from '../../platform/platform';

type SecureItem<Value> = {
  /** Resolves null if the item is missing, and rejects if it is unreadable. */
  readValue(): Promise<Value | null>;
  writeValue(value: Value): Promise<void>;
  removeValue(): Promise<void>;
};

/** One JSON value in secure storage. It is not cached, since other services clear that storage. */
export function createSecureItem<Value>(
  storage: SecureStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): SecureItem<Value> {
  return {
    async readValue() {
      const json = await storage.getItem(key);
      return json === null ? null : v.parse(schema, JSON.parse(json));
    },
    writeValue: value => storage.setItem(key, JSON.stringify(value)),
    removeValue: () => storage.removeItem(key),
  };
}
