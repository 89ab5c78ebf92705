import { PHONE, signInWithPremium, type TestApi } from './testApi';

export const PART_ID = 'a'.repeat(64);
export const OTHER_PART_ID = 'b'.repeat(64);
export const PART = { tables: { milkEntries: [{ id: 'entry-1', amountPaise: 6000 }] } };

/** Files with different values of `entryCount` have different content. */
export function buildBackupFile({ entryCount = 1, businessName = 'श्याम डेयरी', partIds } = {}) {
  return {
    app: 'doodh-bahi',
    schemaVersion: 1,
    exportedAt: '2027-01-08T01:00:00.000Z',
    summary: { businessName, customerCount: 1, entryCount, paymentCount: 0, billCount: 0 },
    tables: { customers: [{ id: 'customer-1', name: 'रमेश' }] },
    partIds,
  };
}

/** Signs in with premium, and returns the calls of that session. */
export async function createBackupClient(api: TestApi, phone = PHONE) {
  const token = await signInWithPremium(api, phone);
  const sendRequest = (route, options = {}) => api.sendRequest(route, { token, ...options });
  return {
    token,
    sendRequest,
    uploadBackup: (backupFile, entityTag?: string) =>
      sendRequest('PUT /backup', {
        body: backupFile,
        headers: entityTag ? { 'if-match': entityTag } : {},
      }),
    uploadPart: (partId, part = PART) => sendRequest(`PUT /backup/parts/${partId}`, { body: part }),
    downloadPart: partId => sendRequest(`GET /backup/parts/${partId}`),
    async findMissingPartIds(partIds) {
      const response = await sendRequest('POST /backup/parts/missing', { body: { partIds } });
      return response.body.missingPartIds;
    },
  };
}
