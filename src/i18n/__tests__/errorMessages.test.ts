import { LedgerError } from '../../domain/errors';
import { getTranslator } from '..';
import { describeError } from '../errorMessages';

const t = getTranslator('en');

it('hides the text of an unexpected exception', () => {
  expect(describeError(t, new TypeError('x is undefined'))).toMatch(/^Something went wrong/);
});

it.each(['<b>', '{{number}}', '$t(common.save)', '$&'])(
  'keeps the name %s as text in a message',
  name => {
    const error = new LedgerError('customerNumberTaken', '', { number: 7, name });

    expect(describeError(t, error)).toBe(`Number 7 belongs to ${name}.`);
  },
);

it('keeps a name that equals a later placeholder as text', () => {
  const options = { defaultValue: '{{name}} owes {{amount}}', name: '{{amount}}', amount: '₹5' };

  expect(t('missingKey', options)).toBe('{{amount}} owes ₹5');
});
