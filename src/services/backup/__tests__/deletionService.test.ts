import { STAND_IN_LOGIN } from '../../../../dev/standIns/apiStandIn';
import {
  createLedgerWithHistory,
  createPhoneWithDatabaseFile,
  dumpLedger,
  NOT_SQLITE_BYTES,
  readFixture,
  restoreFile,
  signInToCloud,
} from '../../../../dev/testing/testBackups';

describe('local data', () => {
  it('leaves no ledger row', async () => {
    const ledger = await createLedgerWithHistory(3);

    await ledger.services.deletion.deleteAllData();

    expect(Object.values(await dumpLedger(ledger)).flat()).toEqual([]);
  });

  it.each(['documents/bills', 'documents/safety-copies', 'cache/transfer', 'cache/restore'])(
    'leaves no file in %s',
    async directory => {
      const { platform, services } = await createLedgerWithHistory(1);
      await platform.files.writeText(`${directory}/file`, 'Ramesh');

      await services.deletion.deleteAllData();

      expect(await platform.files.listFiles(directory)).toEqual([]);
    },
  );

  it('leaves no damaged database that a restore has renamed', async () => {
    const phone = createPhoneWithDatabaseFile(NOT_SQLITE_BYTES);
    await restoreFile(phone, readFixture('backup-v1.json'));

    await phone.services.deletion.deleteAllData();

    expect(await phone.platform.database.listDatabases()).toEqual(['ledger.db']);
  });

  it('leaves no session', async () => {
    const { services } = await signInToCloud(await createLedgerWithHistory(1));

    await services.deletion.deleteAllData();

    expect(await services.session.findSession()).toBeNull();
  });
});

describe('account', () => {
  let ledger;
  let deletion;

  beforeEach(async () => {
    ledger = await signInToCloud(await createLedgerWithHistory(1));
    deletion = ledger.services.deletion;
    await ledger.services.cloudBackup.uploadBackup();
    await deletion.deleteAllData();
  });

  it('is deleted with its cloud backups', async () => {
    await deletion.sendAccountDeletion();

    expect(ledger.cloudStorage.revisions).toEqual([]);
    expect(await deletion.findPendingDeletion()).toBeNull();
  });

  it('stays pending across a relaunch while offline', async () => {
    ledger.platform.network.setOnline(false);
    await expect(deletion.sendAccountDeletion()).rejects.toMatchObject({ code: 'needsInternet' });

    await ledger.context.database.closeConnection();
    await ledger.services.business.openLedger();

    expect(await deletion.findPendingDeletion()).toMatchObject({
      phone: '9000000001',
      status: 'ready',
    });
  });

  it('needs a code once the server refuses the token', async () => {
    ledger.api.setFault(401);

    await deletion.sendAccountDeletion();

    expect(await deletion.findPendingDeletion()).toMatchObject({ status: 'needsCode' });
  });

  it('is deleted after a code has passed the phone check', async () => {
    ledger.api.account.isPhoneCheckRequired = true;
    await deletion.sendAccountDeletion();

    await deletion.confirmAccountDeletion(STAND_IN_LOGIN);

    expect(await deletion.sendAccountDeletion()).toBe(true);
  });

  it('is not deleted unasked after a restore', async () => {
    await restoreFile(ledger, readFixture('backup-v1.json'));

    expect(await deletion.sendAccountDeletion()).toBe(false);
  });

  it('is not deleted unasked after a sign-in', async () => {
    await ledger.services.session.signInWithCode(STAND_IN_LOGIN);

    expect(await deletion.sendAccountDeletion()).toBe(false);
  });

  it('is signed out when the owner continues the deletion after a sign-in', async () => {
    await ledger.services.session.signInWithCode(STAND_IN_LOGIN);

    await deletion.resumeAccountDeletion(await deletion.findPendingDeletion());
    await deletion.sendAccountDeletion();

    expect(await ledger.services.session.findSession()).toBeNull();
  });

  it('is kept when the owner cancels', async () => {
    await deletion.cancelAccountDeletion(await deletion.findPendingDeletion());

    await deletion.sendAccountDeletion();

    expect(ledger.cloudStorage.revisions).toHaveLength(1);
  });
});
