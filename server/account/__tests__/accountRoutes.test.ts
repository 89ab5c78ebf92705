import {
  getAccount,
  OTHER_PHONE,
  signInWithCode,
  startTestApi,
} from '../../../dev/testing/server/testApi';
import {
  buildBackupFile,
  createBackupClient,
  PART_ID,
} from '../../../dev/testing/server/testBackups';
import { dumpDatabase } from '../../../dev/testing/server/testDatabase';

describe('GET /account', () => {
  it('describes a new account', async () => {
    const api = await startTestApi();

    const { body } = await getAccount(api, await signInWithCode(api));

    expect(body).toEqual({
      userId: expect.any(String),
      phone: '9876543210',
      isPremium: false,
      premiumExpiresAt: null,
      lastCloudBackupAt: null,
      hasPassword: false,
      isPhoneCheckEnabled: true,
      isPhoneCheckRequired: false,
    });
  });

  it('forbids caching', async () => {
    const api = await startTestApi();

    const { headers } = await getAccount(api, await signInWithCode(api));

    expect(headers['cache-control']).toBe('no-store');
  });
});

describe('DELETE /account', () => {
  async function createClientWithBackup(api, phone) {
    const client = await createBackupClient(api, phone);
    await client.uploadPart(PART_ID);
    const response = await client.uploadBackup(buildBackupFile({ partIds: [PART_ID] }));
    expect(response.statusCode).toBe(200);
    return client;
  }

  it('leaves no row except the rate limits', async () => {
    const client = await createClientWithBackup(await startTestApi());

    await client.sendRequest('DELETE /account');

    expect(Object.keys(await dumpDatabase())).toEqual(['rate_limits']);
  });

  it('leaves the backup of another account', async () => {
    const api = await startTestApi();
    const client = await createClientWithBackup(api);
    const otherClient = await createClientWithBackup(api, OTHER_PHONE);

    await client.sendRequest('DELETE /account');

    expect((await otherClient.sendRequest('GET /backup')).statusCode).toBe(200);
    expect((await otherClient.downloadPart(PART_ID)).statusCode).toBe(200);
  });
});
