// Keeps the name under the 255-byte limit of Android's file systems in three-byte scripts.
const MAX_BASE_NAME_LENGTH = 70;

/** Builds a name that is safe in any file system from text that may hold a customer's name. */
export function buildFileName(parts: string[], extension: string): string {
  const words = parts.join(' ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words.join('-')].slice(0, MAX_BASE_NAME_LENGTH).join('')}.${extension}`;
}
