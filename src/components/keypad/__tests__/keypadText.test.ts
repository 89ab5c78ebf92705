import { applyKeypadKey, stepQuantityText } from '../keypadText';

it.each([
  ['appends a digit', '2.', '5', '2.5'],
  ['starts a fraction with a zero', '', '.', '0.'],
  ['ignores a second decimal point', '2.5', '.', '2.5'],
  ['ignores a key at the maximum length', '123456789012', '3', '123456789012'],
  ['erases the last character', '2.5', 'backspace', '2.'],
  ['erases nothing from empty text', '', 'backspace', ''],
])('%s', (_, text, key, expectedText) => {
  expect(applyKeypadKey(text, key, false)).toBe(expectedText);
});

it.each([
  ['3', '3'],
  ['.', '0.'],
  ['backspace', '2.'],
])('changes the prefilled text 2.5 with key %s to %s', (key, expectedText) => {
  expect(applyKeypadKey('2.5', key, true)).toBe(expectedText);
});

it.each([
  ['2.5', -50, '2'],
  ['0.25', -50, '0'],
  ['', 50, '0.5'],
  ['500', 50, '500'],
])('steps the quantity "%s" by %d centilitres to %s', (text, stepCentilitres, expectedText) => {
  expect(stepQuantityText(text, stepCentilitres)).toBe(expectedText);
});
