import { getFirstSyllable, toSearchKey } from '../text';

it.each([
  ['ramesh', 'R'],
  ['सुनीता', 'सु'],
  ['श्री गणेश', 'श्री'],
  ['கோபால்', 'கோ'],
  ['శ్రీను', 'శ్రీ'],
  ['(Hotel)', 'H'],
  ['🥛', '#'],
])('takes the first syllable of %s as %s', (name, expected) => {
  expect(getFirstSyllable(name)).toBe(expected);
});

it('gives one search key to the composed and decomposed forms of a letter', () => {
  expect(toSearchKey('\u095B')).toBe(toSearchKey('\u091C\u093C'));
});
