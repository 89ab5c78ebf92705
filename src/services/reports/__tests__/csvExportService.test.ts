import {
  buildAdjustment,
  buildPayment,
  buildSale,
  createTestLedger,
} from '../../../../dev/testing/testLedger';
import { getTranslator } from '../../../i18n';

const t = getTranslator('en');

async function readLines(platform, file) {
  await platform.documents.saveFile(file);
  return platform.outputs.savedFiles[0].text.split('\r\n');
}

it('exports the month’s register in date order, after a byte order mark', async () => {
  const { platform, services } = await createTestLedger();
  const buyer = await services.customers.addCustomer({ name: 'किशन शर्मा' });
  await services.payments.savePayment(buildPayment(buyer, { mode: 'upi' }));
  await services.adjustments.saveAdjustment(buildAdjustment(buyer, { date: '2027-01-02' }));
  await services.milkEntries.saveEntry(buildSale(buyer, { date: '2027-01-01' }));

  const file = await services.csvExports.exportRegister(t, '2027-01');

  expect(await readLines(platform, file)).toEqual([
    '\uFEFFDate,No.,Customer,Type,Shift,Litres,Fat,SNF,CLR,Rate,Amount,Details',
    '2027-01-01,1,किशन शर्मा,Sale,Morning,2.50,,,,60.00,150.00,',
    '2027-01-02,1,किशन शर्मा,Item or expense,,,,,,,300.00,Ghee',
    '2027-01-08,1,किशन शर्मा,Received,,,,,,,400.00,UPI',
    '',
  ]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'exports the name %s as text, not a formula',
  async name => {
    const { platform, services } = await createTestLedger();
    await services.customers.addCustomer({ name, openingReceivablePaise: -5000 });

    const lines = await readLines(platform, await services.csvExports.exportDues(t));

    expect(lines[1]).toBe(`1,"'${name}",,Buyer,,50.00,`);
  },
);
