import { createSignedInLedger } from '../../../../dev/testing/testAccount';
import { createLedgerWithHistory, exportBackupText } from '../../../../dev/testing/testBackups';
import { buildPayment, createLedgerWithBuyer } from '../../../../dev/testing/testLedger';
import { StorageError } from '../../../domain/errors';

describe('export', () => {
  it('shares a JSON file named after the business and the date', async () => {
    const { platform, services } = await createLedgerWithBuyer();

    await services.backup.exportBackup('shareSheet');

    expect(platform.outputs.sharedFiles).toMatchObject([
      { fileName: 'Doodh-Bahi-Shree-Ganesh-Dairy-2027-01-08.json', mimeType: 'application/json' },
    ]);
  });

  it('holds neither the token nor the premium status', async () => {
    const ledger = await createSignedInLedger({ isPremium: true });
    const { token } = await ledger.services.session.getSession();

    const backupText = await exportBackupText(ledger);

    expect(backupText).not.toContain(token);
    expect(backupText).not.toMatch(/premium|password/i);
  });

  it('writes each row of a table of several pages once', async () => {
    const ledger = await createLedgerWithHistory(2100, 300);

    const { tables } = JSON.parse(await exportBackupText(ledger));

    expect(tables.milk_entries).toHaveLength(2100);
    expect(new Set(tables.milk_entries.map(entry => entry.id)).size).toBe(2100);
  });

  it('leaves out a payment that is saved while the file is written', async () => {
    const ledger = await createLedgerWithBuyer();
    const onProgress = jest
      .fn()
      .mockImplementationOnce(() =>
        ledger.services.payments.savePayment(buildPayment(ledger.buyer)),
      );

    await ledger.services.backup.exportBackup('saveDialog', { onProgress });

    const [{ text: backupText }] = ledger.platform.outputs.savedFiles;
    expect(JSON.parse(backupText).tables.payments).toEqual([]);
    expect(await ledger.services.backup.getStatus()).toMatchObject({ hasChangesSinceBackup: true });
  });

  it('leaves no partial file when the disk fills', async () => {
    const { platform, services } = await createLedgerWithBuyer();
    jest
      .spyOn(platform.files, 'appendText')
      .mockRejectedValue(new StorageError('diskFull', 'ENOSPC'));

    await expect(services.backup.exportBackup('saveDialog')).rejects.toMatchObject({
      code: 'diskFull',
    });

    expect(await platform.files.listFiles('cache/backup-export')).toEqual([]);
    expect(platform.outputs.savedFiles).toEqual([]);
  });

  it('deletes the transfer copy of an earlier export', async () => {
    const { platform, services } = await createLedgerWithBuyer();
    await platform.files.writeText('cache/transfer/outgoing/yesterday.json', '{}');

    await services.backup.exportBackup('shareSheet');

    expect(await platform.files.listFiles('cache/transfer/outgoing')).toEqual([]);
  });

  it('does not count a cancelled save dialog as a backup', async () => {
    const { platform, services } = await createLedgerWithBuyer();
    jest.spyOn(platform.documents, 'saveFile').mockResolvedValue('cancelled');

    await services.backup.exportBackup('saveDialog');

    expect(await services.backup.getStatus()).toMatchObject({ lastBackup: null });
  });
});

describe('reminder', () => {
  it.each([
    [6, false],
    [7, true],
  ])(
    'after %i days of entries in no backup, isReminderDue is %s',
    async (dayCount, isReminderDue) => {
      const { services } = await createLedgerWithHistory(dayCount);

      expect(await services.backup.getStatus()).toMatchObject({ isReminderDue });
    },
  );

  it('ends with an export', async () => {
    const { services } = await createLedgerWithHistory(7);

    await services.backup.exportBackup('saveDialog');

    expect(await services.backup.getStatus()).toMatchObject({ isReminderDue: false });
  });
});
