import { createLedgerWithBuyer, TODAY } from '../../../../dev/testing/testLedger';
import {
  buildUsualQuantity,
  createLedgerWithTwoMilks,
  YESTERDAY,
} from '../../../../dev/testing/testRounds';

async function addAwayPeriods(ranges) {
  const { services, buyer } = await createLedgerWithBuyer();
  for (const [fromDate, toDate] of ranges) {
    await services.schedules.addAwayPeriod(buyer.id, { fromDate, toDate });
  }
  const { awayPeriods } = await services.schedules.getSchedule(buyer.id, TODAY);
  return awayPeriods.map(({ fromDate, toDate }) => [fromDate, toDate]);
}

it('has a slot for each shift and milk type of the customer', async () => {
  const { services, buyer } = await createLedgerWithTwoMilks();
  await services.customers.updateCustomer(buyer.id, { shift: 'both' });

  const { slots } = await services.schedules.getSchedule(buyer.id, TODAY);

  expect(slots.map(slot => `${slot.shift} ${slot.milkType}`)).toEqual([
    'morning cow',
    'morning buffalo',
    'evening cow',
    'evening buffalo',
  ]);
});

it('gives a usual quantity of mixed milk to the first milk type', async () => {
  const { services, buyer } = await createLedgerWithTwoMilks();

  await services.schedules.saveUsualQuantities(buyer.id, [buildUsualQuantity()]);

  expect((await services.schedules.getSchedule(buyer.id, TODAY)).slots).toMatchObject([
    { milkType: 'cow', usualQuantity: { quantityCentilitres: 150 } },
    { milkType: 'buffalo', usualQuantity: null },
  ]);
});

it('removes a usual quantity that is left out of a save', async () => {
  const { services, buyer } = await createLedgerWithBuyer();
  await services.schedules.saveUsualQuantities(buyer.id, [buildUsualQuantity()]);

  await services.schedules.saveUsualQuantities(buyer.id, []);

  const { slots } = await services.schedules.getSchedule(buyer.id, TODAY);
  expect(slots).toMatchObject([{ usualQuantity: null }]);
});

it('merges away periods that overlap or adjoin', async () => {
  const periods = await addAwayPeriods([
    ['2027-01-08', '2027-01-10'],
    ['2027-01-14', '2027-01-20'],
    ['2027-01-11', '2027-01-15'],
  ]);

  expect(periods).toEqual([['2027-01-08', '2027-01-20']]);
});

it('keeps away periods apart that have a day between them', async () => {
  const periods = await addAwayPeriods([
    ['2027-01-12', '2027-01-13'],
    ['2027-01-08', '2027-01-10'],
  ]);

  expect(periods).toEqual([
    ['2027-01-08', '2027-01-10'],
    ['2027-01-12', '2027-01-13'],
  ]);
});

it('does not list an away period that has ended', async () => {
  expect(await addAwayPeriods([['2027-01-01', YESTERDAY]])).toEqual([]);
});

it('refuses an away period that ends before it starts', async () => {
  await expect(addAwayPeriods([[TODAY, YESTERDAY]])).rejects.toMatchObject({
    code: 'invalidValue',
  });
});
