import { buildWorkbook } from '../../../../dev/testing/buildWorkbook';
import { createLedgerWithBuyer, createTestLedger, TODAY } from '../../../../dev/testing/testLedger';
import { buildImportRows, getImportGroup } from '../../../domain/customerImport/importPreview';

async function previewFile({ platform, services }, content) {
  platform.queuePickedFile('customers', content);
  const { table, savedCustomers, ...defaults } = await services.customerImport.pickImportSource();
  return buildImportRows(table, savedCustomers, { ...defaults, type: 'buyer' });
}

async function importFile(ledger, content) {
  const rows = await previewFile(ledger, content);
  await ledger.services.customerImport.importCustomers(rows.map(row => row.customer));
  return ledger.services.customers.listCustomers();
}

describe('pickImportSource', () => {
  it('resolves null when the picker is cancelled', async () => {
    const { services } = await createTestLedger();

    expect(await services.customerImport.pickImportSource()).toBeNull();
  });

  it('saves nothing', async () => {
    const ledger = await createTestLedger();

    await previewFile(ledger, 'Name\nAnil');

    expect(await ledger.services.customers.listCustomers()).toEqual([]);
  });

  it('finds only duplicates in a file that is already imported', async () => {
    const ledger = await createTestLedger();
    const csvText = 'Code,Name,Phone\n7,Anil,9000000001\n,Baban,';
    await importFile(ledger, csvText);

    const rows = await previewFile(ledger, csvText);

    expect(rows.map(getImportGroup)).toEqual(['duplicate', 'duplicate']);
  });
});

describe('importCustomers', () => {
  it('saves the numeric cells of an Excel file', async () => {
    const workbook = buildWorkbook([
      ['Name', 'Mobile', 'Rate', 'Balance'],
      ['Anil', 9000000001, 49.5, 1250.1],
    ]);

    expect(await importFile(await createTestLedger(), workbook)).toMatchObject([
      { phone: '9000000001', milks: [{ customRatePaise: 4950 }], receivablePaise: 125_010 },
    ]);
  });

  it('assigns no number that a later row asks for', async () => {
    const customers = await importFile(await createLedgerWithBuyer(), 'Name,Code\nAnil,\nBaban,2');

    expect(customers.map(({ name, number }) => [name, number])).toEqual([
      ['Anil', 3],
      ['Baban', 2],
      ['Ramesh', 1],
    ]);
  });

  it('appends customers to the route in the order of the file', async () => {
    expect(await importFile(await createLedgerWithBuyer(), 'Name\nYusuf\nAnil')).toMatchObject([
      { name: 'Anil', morningPosition: 2 },
      { name: 'Ramesh', morningPosition: 0 },
      { name: 'Yusuf', morningPosition: 1 },
    ]);
  });

  it('creates one route for two spellings of a new name', async () => {
    const ledger = await createTestLedger();

    await importFile(ledger, 'Name,Route\nAnil,Wadgaon\nBaban,WADGAON');

    expect(await ledger.services.routes.listRoutes()).toMatchObject([
      { name: 'Morning' },
      { name: 'Evening' },
      { name: 'Wadgaon', shift: 'morning', customerCount: 2 },
    ]);
  });

  it('saves litres as a daily usual quantity', async () => {
    const ledger = await createTestLedger();

    const [customer] = await importFile(ledger, 'Name,Litres\nAnil,1.5');

    expect(await ledger.services.schedules.getSchedule(customer.id, TODAY)).toMatchObject({
      slots: [{ usualQuantity: { quantityCentilitres: 150, frequency: 'daily' } }],
    });
  });

  it.each([
    ['Buffalo', true],
    ['Mixed', false],
  ])('with %s milk sets hasMilkTypes to %s', async (milkText, hasMilkTypes) => {
    const ledger = await createTestLedger();

    await importFile(ledger, `Name,Milk\nAnil,${milkText}`);

    expect(await ledger.services.prices.getDefaults()).toMatchObject({ hasMilkTypes });
  });

  it('saves no customer and no route when the disk fills midway', async () => {
    const ledger = await createTestLedger();
    ledger.platform.database.failStatement(/INSERT INTO usual_quantities/);

    await expect(importFile(ledger, 'Name,Route,Litres\nAnil,Wadgaon,2')).rejects.toMatchObject({
      code: 'diskFull',
    });

    expect(await ledger.services.customers.listCustomers()).toEqual([]);
    expect(await ledger.services.routes.listRoutes()).toHaveLength(2);
  });

  it('saves more rows than one SQLite statement can bind', async () => {
    const names = Array.from({ length: 150 }, (_, index) => `House ${index}`);

    expect(await importFile(await createTestLedger(), `Name\n${names.join('\n')}`)).toHaveLength(
      150,
    );
  });
});
