import { runWithAccountLock, updateAccount } from '../account/accounts';
import { RequestError } from '../http/errors';
import type { ServerContext } from '../serverContext';
import type { VerifiedPurchase } from './receiptVerifier';

async function verifyPurchase(
  { receiptVerifier, clock }: ServerContext,
  receipt: string,
): Promise<VerifiedPurchase> {
  if (!receiptVerifier) {
    throw new RequestError('purchaseUnavailable', 'This server has no receipt verifier');
  }
  const purchase = await receiptVerifier.verifyReceipt(receipt);
  if (!purchase || purchase.expiresAt <= clock.getCurrentTime()) {
    throw new RequestError('invalidReceipt', 'receipt is invalid or expired');
  }
  return purchase;
}

/** Binds the purchase to the account and extends its premium. It never shortens premium. */
export async function redeemReceipt(
  context: ServerContext,
  accountId: string,
  receipt: string,
): Promise<void> {
  const { purchaseId, expiresAt } = await verifyPurchase(context, receipt);
  await runWithAccountLock(context.database, accountId, async (database, account) => {
    const storedPurchase = await database
      .insertInto('purchases')
      .values({ id: purchaseId, accountId })
      .onConflict(conflict => conflict.column('id').doUpdateSet({ id: purchaseId }))
      .returning('accountId')
      .executeTakeFirstOrThrow();
    if (storedPurchase.accountId !== accountId) {
      throw new RequestError('receiptAlreadyUsed', 'receipt belongs to another account');
    }
    if (!account.premiumExpiresAt || account.premiumExpiresAt < expiresAt) {
      await updateAccount(database, accountId, { premiumExpiresAt: expiresAt });
    }
  });
}
