import { clampValue } from '../../domain/arithmetic';
import { parseQuantityCentilitres } from '../../domain/inputParsers';
import { QUANTITY_CENTILITRES_RANGE } from '../../domain/limits';
import { toQuantityText } from '../../domain/numberFormat';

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

/** Text that is not a valid quantity counts as 0. */
export function stepQuantityText(text: string, stepCentilitres: number): string {
  const quantity = parseQuantityCentilitres(text);
  const centilitres = (quantity.success ? quantity.value : 0) + stepCentilitres;
  return toQuantityText(clampValue(centilitres, 0, QUANTITY_CENTILITRES_RANGE.maximum));
}
