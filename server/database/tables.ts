import type { Generated, JSONColumnType } from 'kysely';

import type { BackupHeader } from '../../src/api/contract';

/** The schema of `migrations.ts`, with names in camel case. */
export type Tables = {
  accounts: {
    id: Generated<string>;
    phone: string;
    passwordHash: string | null;
    premiumExpiresAt: Date | null;
    isPhoneCheckEnabled: Generated<boolean>;
    lastCloudBackupAt: Date | null;
    createdAt: Generated<Date>;
  };
  sessions: {
    id: Generated<string>;
    accountId: string;
    isPhoneConfirmed: boolean;
    expiresAt: Date;
  };
  otpCodes: { phone: string; codeHash: Buffer; expiresAt: Date };
  rateLimits: { name: string; subject: string; useCount: number; expiresAt: Date };
  purchases: { id: string; accountId: string };
  backupRevisions: {
    id: Generated<string>;
    accountId: string;
    /** Orders the revisions, whatever the clocks of the server instances say. */
    sequenceNumber: Generated<string>;
    savedAt: Date;
    header: JSONColumnType<BackupHeader>;
    partIds: string[];
    gzippedJson: Buffer;
    storageByteCount: number;
  };
  backupParts: {
    accountId: string;
    partId: string;
    lastUsedAt: Date;
    gzippedJson: Buffer;
    storageByteCount: number;
  };
};
