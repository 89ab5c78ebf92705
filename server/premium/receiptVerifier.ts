export type VerifiedPurchase = {
  /** The store's id, which is the same in every receipt and renewal of one purchase. */
  purchaseId: string;
  expiresAt: Date;
};

export interface ReceiptVerifier {
  /** Resolves null if the store does not recognise the receipt. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
