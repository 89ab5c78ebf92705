import { preventBreaksInDetails } from '../lineBreaks';

/** Splits `text` at the spaces where it can still wrap. */
function splitAtBreaks(text: string): string[] {
  return preventBreaksInDetails(text).split(' ');
}

it('lets a caption of short details wrap only after a separator', () => {
  expect(splitAtBreaks('10.1 L × ₹53.75 · Buffalo · Fat 6.2')).toEqual([
    '10.1\u00A0L\u00A0×\u00A0₹53.75\u00A0·',
    'Buffalo\u00A0·',
    'Fat\u00A06.2',
  ]);
});

it('lets a long detail wrap between its words', () => {
  expect(splitAtBreaks('Seller · Shivaji Nagar Extension')).toEqual([
    'Seller\u00A0·',
    'Shivaji',
    'Nagar',
    'Extension',
  ]);
});

it('leaves a text without a separator unchanged', () => {
  expect(preventBreaksInDetails('Save all')).toBe('Save all');
});
