import { hasApiErrorCode } from '../../api/apiError';
import { revokeToken, verifyOtpCode } from '../../api/authApi';
import { requestAccountDeletion } from '../../api/backupApi';
import type { OtpVerifyRequest } from '../../api/contract';
import { APP_DIRECTORIES } from './appDirectories';
import type { BackupContext } from './backupContext';
import {
  createPendingDeletionItem,
  type PendingDeletion,
  suspendPendingDeletion,
} from './pendingDeletion';

export function createDeletionService({ database, lock, platform, sessions }: BackupContext) {
  const { secureStorage } = platform;
  const storedDeletion = createPendingDeletionItem(secureStorage);

  async function deleteLocalData(): Promise<void> {
    for (const directory of APP_DIRECTORIES) {
      await platform.files.deletePath(directory);
    }
    await database.replaceFile(async () => {
      for (const fileName of await platform.database.listDatabases()) {
        await platform.database.deleteDatabase(fileName);
      }
    });
    // Last, so that a failure above does not leave the ledger without its app password.
    await secureStorage.clearItems();
  }

  async function findPendingDeletion(): Promise<PendingDeletion | null> {
    const deletion = await storedDeletion.readValue();
    const session = deletion && (await sessions.findSession());
    if (!deletion || !session || session.sessionId === deletion.confirmedSessionId) {
      return deletion;
    }
    await suspendPendingDeletion(secureStorage);
    return storedDeletion.readValue();
  }

  async function scheduleDeletion({
    token,
    phone,
  }: {
    token: string;
    phone: string;
  }): Promise<void> {
    const confirmedSessionId = (await sessions.findSession())?.sessionId ?? null;
    await storedDeletion.writeValue({ token, phone, status: 'ready', confirmedSessionId });
  }

  return {
    findPendingDeletion,
    resumeAccountDeletion: scheduleDeletion,

    /** Needs no connection. The signed-in account is left as a pending deletion. */
    deleteAllData(): Promise<void> {
      return lock.runInForeground(async () => {
        const account = (await sessions.findSession()) ?? (await storedDeletion.readValue());
        await deleteLocalData();
        if (account) {
          await scheduleDeletion(account);
        }
      });
    },

    /** Sends the pending deletion if it is ready. Resolves whether the account is now deleted. */
    async sendAccountDeletion(): Promise<boolean> {
      const deletion = await findPendingDeletion();
      if (deletion?.status !== 'ready') {
        return false;
      }
      try {
        await requestAccountDeletion(platform, deletion.token);
      } catch (error) {
        if (
          !hasApiErrorCode(error, 'unauthorized') &&
          !hasApiErrorCode(error, 'phoneCheckRequired')
        ) {
          throw error;
        }
        await storedDeletion.writeValue({ ...deletion, status: 'needsCode' });
        return false;
      }
      await storedDeletion.removeValue();
      if ((await sessions.findSession())?.phone === deletion.phone) {
        await sessions.endSession();
      }
      return true;
    },

    /** Replaces the refused token, without signing in. */
    async confirmAccountDeletion(credentials: OtpVerifyRequest): Promise<void> {
      const token = await verifyOtpCode(platform, credentials);
      await scheduleDeletion({ token, phone: credentials.phone });
    },

    async cancelAccountDeletion({ token }: PendingDeletion): Promise<void> {
      await storedDeletion.removeValue();
      revokeToken(platform, token);
    },
  };
}
