import { formatExactRupees, formatQuantity, formatRupees } from '../numberFormat';

it.each([
  [0, '₹0.00'],
  [5, '₹0.05'],
  [99_900, '₹999.00'],
  [112_300_000, '₹11,23,000.00'],
  [1_234_567_890, '₹1,23,45,678.90'],
])('formats %d paise as %s on a bill', (paise, expected) => {
  expect(formatExactRupees(paise)).toBe(expected);
});

it.each([
  [0, '₹0'],
  [15_000, '₹150'],
  [3750, '₹37.50'],
])('formats %d paise as %s in a list', (paise, expected) => {
  expect(formatRupees(paise)).toBe(expected);
});

it.each([
  [0, '0'],
  [25, '0.25'],
  [250, '2.5'],
  [1000, '10'],
  [574_200, '5,742'],
])('formats %d centilitres as %s', (centilitres, expected) => {
  expect(formatQuantity(centilitres)).toBe(expected);
});
