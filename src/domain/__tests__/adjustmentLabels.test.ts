import { listSuggestedLabels } from '../adjustmentLabels';

it('lists a label once, in its latest spelling', () => {
  const labels = listSuggestedLabels(['ghee', 'Butter', 'GHEE'], ['Ghee', 'Paneer']);

  expect(labels).toEqual(['ghee', 'Butter', 'Paneer']);
});

it('lists at most six recent labels', () => {
  expect(listSuggestedLabels([...'ABCDEFG'], ['Ghee'])).toEqual([...'ABCDEF', 'Ghee']);
});
