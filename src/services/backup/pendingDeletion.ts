import * as v from 'valibot';

import type { SecureStorage } from '../../platform/platform';
import { createSecureItem } from '../account/secureItem';

const pendingDeletionSchema = v.object({
  token: v.string(),
  phone: v.string(),
  /** Only `ready` is sent. The server refused `needsCode`; `suspended` waits for the owner. */
  status: v.picklist(['ready', 'needsCode', 'suspended']),
  /** The session, if any, during which the owner last asked for the deletion to go on. */
  confirmedSessionId: v.nullable(v.string()),
});

/** An account that the owner has asked to delete, and that the server has not deleted yet. */
export type PendingDeletion = v.InferOutput<typeof pendingDeletionSchema>;

export function createPendingDeletionItem(storage: SecureStorage) {
  return createSecureItem(storage, 'pendingAccountDeletion', pendingDeletionSchema);
}

/** For a restore or sign-in, after which the owner may want to keep the account. */
export async function suspendPendingDeletion(storage: SecureStorage): Promise<void> {
  const storedDeletion = createPendingDeletionItem(storage);
  const deletion = await storedDeletion.readValue();
  if (deletion) {
    await storedDeletion.writeValue({ ...deletion, status: 'suspended' });
  }
}
