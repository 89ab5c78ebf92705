import { hasApiErrorCode } from '../../api/apiError';
import { tokenResponseSchema } from '../../api/contract';
import { decodeTokenClaims } from '../../api/tokenClaims';
import { PremiumError } from '../../domain/premium';
import type { Billing } from '../../platform/platform';
import type { SessionService } from './sessionService';

async function purchaseReceipt(billing: Billing): Promise<string> {
  const result = await billing.purchasePremium();
  if (result.status !== 'purchased') {
    throw new PremiumError(result.status, `purchasePremium returned status ${result.status}`);
  }
  return result.receipt;
}

function isReceiptRefused(error: unknown): boolean {
  return hasApiErrorCode(error, 'invalidReceipt') || hasApiErrorCode(error, 'receiptAlreadyUsed');
}

export function createPremiumService(sessions: SessionService) {
  // Paid for, but not yet answered by the server. A retry sends it again instead of charging twice.
  let pendingReceipt: string | null = null;

  async function redeemReceipt(receipt: string): Promise<void> {
    const { data } = await sessions.sendRequest({
      method: 'POST',
      path: '/premium/purchase',
      body: { receipt },
      responseSchema: tokenResponseSchema,
    });
    const { token } = data;
    const { sessionId, isPremium } = decodeTokenClaims(token);
    await sessions.updateSession(sessionId, { token, isPremium, premiumExpiresAt: null });
    pendingReceipt = null;
  }

  return {
    async purchasePremium(billing: Billing): Promise<void> {
      pendingReceipt ??= await purchaseReceipt(billing);
      try {
        await redeemReceipt(pendingReceipt);
      } catch (error) {
        if (isReceiptRefused(error)) {
          pendingReceipt = null;
        }
        throw error;
      }
    },

    async restorePurchase(billing: Billing): Promise<void> {
      const receipt = await billing.findReceipt();
      if (receipt === null) {
        throw new PremiumError('noPurchase', 'findReceipt returned null');
      }
      await redeemReceipt(receipt);
    },
  };
}
