import { STAND_IN_LOGIN } from '../../../../dev/standIns/apiStandIn';
import {
  createLedgerWithHistory,
  createNewPhone,
  exportBackupText,
  getReceivablesByName,
  restoreFile,
  restoreRevision,
  signInToCloud,
} from '../../../../dev/testing/testBackups';
import { buildPayment, createTestLedger } from '../../../../dev/testing/testLedger';
import { createId } from '../../../domain/ids';

const DAY_MS = 86_400_000;

async function createBackedUpLedger() {
  const ledger = await signInToCloud(await createLedgerWithHistory(1));
  await ledger.services.cloudBackup.uploadBackup();
  ledger.platform.clock.advanceTime(1000);
  return ledger;
}

function savePayment({ services, buyer }, overrides = {}) {
  return services.payments.savePayment(buildPayment(buyer, overrides));
}

/** 3,003 rows on three days, which make two parts and a BackupFile. */
function addLongHistory({ context, buyer }) {
  const periods = ['2026-01-01', '2026-02-01', '2026-03-01'].flatMap(date =>
    Array.from({ length: 1001 }, () => ({
      id: createId(),
      customerId: buyer.id,
      fromDate: date,
      toDate: date,
    })),
  );
  return context.database.runTransaction(sql => sql.insertRows('away_periods', periods));
}

/** Fails one call, either before the server receives it or after the server has applied it. */
function interruptCall({ platform, api }, failingCallIndex, lostMessage) {
  let callCount = 0;
  platform.fetch = async (url, init) => {
    callCount += 1;
    if (callCount !== failingCallIndex + 1) {
      return api.fetch(url, init);
    }
    if (lostMessage === 'response') {
      await api.fetch(url, init);
    }
    throw new TypeError('Network request failed');
  };
}

function listRoutes({ api }) {
  return api.requests.map(request => request.route.replace(/[0-9a-f]{64}/, ':partId'));
}

function countPartUploads(ledger) {
  return listRoutes(ledger).filter(route => route === 'PUT /backup/parts/:partId').length;
}

/** Throws if a part of the latest revision is missing. */
function countLatestRows({ cloudStorage }, tableName) {
  const [{ backup }] = cloudStorage.revisions;
  const documents = [backup, ...backup.partIds.map(partId => cloudStorage.parts.get(partId))];
  return documents.flatMap(document => document.tables[tableName] ?? []).length;
}

describe('upload in parts', () => {
  const UPLOAD_ROUTES = [
    'GET /backup/revisions',
    'POST /backup/parts/missing',
    'PUT /backup/parts/:partId',
    'PUT /backup/parts/:partId',
    'PUT /backup',
  ];
  let ledger;

  beforeEach(async () => {
    ledger = await createBackedUpLedger();
    await addLongHistory(ledger);
    ledger.api.requests.length = 0;
  });

  it('sends the parts before the BackupFile', async () => {
    await ledger.services.cloudBackup.uploadBackup();

    expect(listRoutes(ledger)).toEqual(UPLOAD_ROUTES);
  });

  it.each([...UPLOAD_ROUTES.entries()])(
    'keeps the previous backup and resumes after call %i (%s) is interrupted',
    async callIndex => {
      const { cloudBackup } = ledger.services;
      const previousRevisions = [...ledger.cloudStorage.revisions];
      interruptCall(ledger, callIndex, 'request');

      await expect(cloudBackup.uploadBackup()).rejects.toMatchObject({ code: 'needsInternet' });
      expect(ledger.cloudStorage.revisions).toEqual(previousRevisions);
      await cloudBackup.uploadBackup();

      expect(countLatestRows(ledger, 'away_periods')).toBe(3003);
      expect(countPartUploads(ledger)).toBe(2);
    },
  );

  it('sends no part again after a new record', async () => {
    await ledger.services.cloudBackup.uploadBackup();
    await savePayment(ledger);

    await ledger.services.cloudBackup.uploadBackup();

    expect(countPartUploads(ledger)).toBe(2);
  });

  it('sends one part again after a backdated record', async () => {
    await ledger.services.cloudBackup.uploadBackup();
    await savePayment(ledger, { date: '2026-01-01' });

    await ledger.services.cloudBackup.uploadBackup();

    expect(countPartUploads(ledger)).toBe(3);
  });

  it('restores a record that was backdated into a part while the next part was staged', async () => {
    const secondPhone = await signInToCloud(createNewPhone(), ledger.cloudStorage);
    const onProgress = jest
      .fn()
      .mockImplementationOnce(() => undefined)
      .mockImplementationOnce(() => savePayment(ledger, { date: '2026-01-01' }));

    await ledger.services.cloudBackup.uploadBackup({ onProgress });
    await restoreRevision(secondPhone);

    expect(await getReceivablesByName(secondPhone)).toEqual({ Ramesh: -25_000 });
  });
});

describe('conflict', () => {
  it('stops an empty phone from replacing the backup', async () => {
    const { cloudStorage } = await createBackedUpLedger();
    const emptyPhone = await signInToCloud(await createTestLedger(), cloudStorage);

    await expect(emptyPhone.services.cloudBackup.uploadBackup()).rejects.toMatchObject({
      code: 'backupConflict',
    });

    expect(cloudStorage.revisions).toHaveLength(1);
  });

  it('keeps a replaced backup as an earlier revision', async () => {
    const { cloudStorage } = await createBackedUpLedger();
    const emptyPhone = await signInToCloud(await createTestLedger(), cloudStorage);
    const [{ revisionId }] = cloudStorage.revisions;

    await emptyPhone.services.cloudBackup.uploadBackup({ replacedRevisionId: revisionId });
    await restoreRevision(emptyPhone, 1);

    expect(await getReceivablesByName(emptyPhone)).toEqual({ Ramesh: 15_000 });
  });

  it('arises after another phone has backed up', async () => {
    const ledger = await createBackedUpLedger();
    const secondPhone = await signInToCloud(createNewPhone(), ledger.cloudStorage);
    await restoreRevision(secondPhone);
    await secondPhone.services.cloudBackup.uploadBackup();

    await expect(ledger.services.cloudBackup.uploadBackup()).rejects.toMatchObject({
      code: 'backupConflict',
    });
  });

  it('arises after a file has been restored', async () => {
    const ledger = await createBackedUpLedger();
    await restoreFile(ledger, await exportBackupText(ledger));

    await expect(ledger.services.cloudBackup.uploadBackup()).rejects.toMatchObject({
      code: 'backupConflict',
    });
  });

  it('does not arise from a saved backup whose response was lost', async () => {
    const ledger = await createBackedUpLedger();
    interruptCall(ledger, 1, 'response');
    await ledger.services.cloudBackup.uploadBackup().catch(() => undefined);

    await ledger.services.cloudBackup.uploadBackup();

    expect(ledger.cloudStorage.revisions).toHaveLength(3);
  });
});

describe('automatic backup', () => {
  async function countRevisionsAfterAutomaticBackup({ services, cloudStorage }) {
    await services.cloudBackup.runAutomaticBackup();
    return cloudStorage.revisions.length;
  }

  it('uploads changes on the next day', async () => {
    const ledger = await createBackedUpLedger();
    await savePayment(ledger);
    ledger.platform.clock.advanceTime(DAY_MS);

    expect(await countRevisionsAfterAutomaticBackup(ledger)).toBe(2);
  });

  it('does not upload twice on one day', async () => {
    const ledger = await createBackedUpLedger();
    await savePayment(ledger);

    expect(await countRevisionsAfterAutomaticBackup(ledger)).toBe(1);
  });

  it('does not upload an unchanged ledger', async () => {
    const ledger = await createBackedUpLedger();
    ledger.platform.clock.advanceTime(DAY_MS);

    expect(await countRevisionsAfterAutomaticBackup(ledger)).toBe(1);
  });

  it('does not upload a ledger without customers', async () => {
    const ledger = await signInToCloud(await createTestLedger());

    expect(await countRevisionsAfterAutomaticBackup(ledger)).toBe(0);
  });

  it('does not replace the backup of another ledger', async () => {
    const { cloudStorage } = await createBackedUpLedger();
    const otherLedger = await signInToCloud(await createLedgerWithHistory(2), cloudStorage);

    expect(await countRevisionsAfterAutomaticBackup(otherLedger)).toBe(1);
  });

  it('is not due without premium', async () => {
    const { api, services } = await signInToCloud(await createLedgerWithHistory(1));
    api.account.isPremium = false;
    await services.account.fetchAccount();

    expect(await services.cloudBackup.runAutomaticBackup()).toBe(false);
  });

  it('waits for the owner while the phone check is open', async () => {
    const { services } = await signInToCloud(await createLedgerWithHistory(1));
    await services.session.signInWithPassword(STAND_IN_LOGIN);

    await services.cloudBackup.runAutomaticBackup();

    expect(await services.backup.getStatus()).toMatchObject({ isAutomaticBackupBlocked: true });
  });
});
