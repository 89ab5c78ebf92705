import {
  type ApiPlatform,
  type ApiRequest,
  type ApiResponse,
  emptyResponseSchema,
  sendApiRequest,
} from './apiClient';
import {
  type BackupFile,
  backupPartSchema,
  backupResponseSchema,
  type BackupRevision,
  backupSavedResponseSchema,
  formatEntityTag,
  missingPartsResponseSchema,
  revisionsResponseSchema,
} from './contract';

const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };

type SessionRequestSender = <Data>(
  request: Omit<ApiRequest<Data>, 'token'>,
) => Promise<ApiResponse<Data>>;

export function createBackupApi(sendRequest: SessionRequestSender) {
  return {
    /** Newest first. */
    async fetchRevisions(): Promise<BackupRevision[]> {
      const { data } = await sendRequest({
        method: 'GET',
        path: '/backup/revisions',
        responseSchema: revisionsResponseSchema,
      });
      return data.revisions;
    },

    async fetchBackup(revisionId: string): Promise<BackupFile> {
      const { data } = await sendRequest({
        method: 'GET',
        path: `/backup/revisions/${revisionId}`,
        responseSchema: backupResponseSchema,
      });
      return data.backup;
    },

    async fetchPart(partId: string): Promise<BackupFile['tables']> {
      const { data } = await sendRequest({
        method: 'GET',
        path: `/backup/parts/${partId}`,
        responseSchema: backupPartSchema,
      });
      return data.tables;
    },

    async fetchMissingPartIds(partIds: string[]): Promise<string[]> {
      if (partIds.length === 0) {
        return [];
      }
      const { data } = await sendRequest({
        method: 'POST',
        path: '/backup/parts/missing',
        headers: GZIP_HEADERS,
        body: { partIds },
        responseSchema: missingPartsResponseSchema,
      });
      return data.missingPartIds;
    },

    async uploadPart(partId: string, partJson: string): Promise<void> {
      await sendRequest({
        method: 'PUT',
        path: `/backup/parts/${partId}`,
        headers: GZIP_HEADERS,
        body: partJson,
        responseSchema: emptyResponseSchema,
      });
    },

    /** Replaces `baseRevisionId`, which is null for the first backup. Resolves the new revision id. */
    async uploadBackup(backupFile: BackupFile, baseRevisionId: string | null): Promise<string> {
      const { data } = await sendRequest({
        method: 'PUT',
        path: '/backup',
        headers: baseRevisionId
          ? { ...GZIP_HEADERS, 'If-Match': formatEntityTag(baseRevisionId) }
          : GZIP_HEADERS,
        body: backupFile,
        responseSchema: backupSavedResponseSchema,
      });
      return data.revisionId;
    },
  };
}

export type BackupApi = ReturnType<typeof createBackupApi>;

/** Takes `token` because the session is gone by the time a pending deletion is sent. */
export async function requestAccountDeletion(platform: ApiPlatform, token: string): Promise<void> {
  await sendApiRequest(platform, {
    method: 'DELETE',
    path: '/account',
    token,
    responseSchema: emptyResponseSchema,
  });
}
