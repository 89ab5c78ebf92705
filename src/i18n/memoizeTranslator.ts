import type { ParseKeys, TFunction } from 'i18next';

/**
 * For a document that repeats a few labels on every row, where i18next's key lookup is otherwise
 * the largest cost. `t` must be fixed to one language. A call with `values` is not cached.
 */
export function memoizeTranslator(t: TFunction): TFunction {
  const textsByKey = new Map<ParseKeys, string>();

  function translateKey(key: ParseKeys, values?: Record<string, unknown>): string {
    if (values) {
      return t(key, values);
    }
    const text = textsByKey.get(key) ?? t(key);
    textsByKey.set(key, text);
    return text;
  }

  return translateKey as TFunction;
}
