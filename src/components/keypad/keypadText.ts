export type KeypadKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | '.' | 'backspace';

/** Longer than any valid value, so that the field's own error explains the limit. */
const MAX_TEXT_LENGTH = 12;

/** With `isTextSelected`, the key replaces `text`, as the first key on a prefilled value does. */
export function applyKeypadKey(text: string, key: KeypadKey, isTextSelected: boolean): string {
  if (key === 'backspace') {
    return text.slice(0, -1);
  }
  const currentText = isTextSelected ? '' : text;
  if (currentText.length >= MAX_TEXT_LENGTH || (key === '.' && currentText.includes('.'))) {
    return currentText;
  }
  return key === '.' && currentText === '' ? '0.' : currentText + key;
}
