import { formatFixedDecimal } from '../numberFormat';

export type UpiRequest = {
  upiId: string;
  /** Null for a business without a name. */
  payeeName: string | null;
  /** Null lets the payer type the amount. */
  amountPaise: number | null;
  note?: string;
};

/** Only for a QR code: NPCI bars tappable links to personal UPI IDs. */
export function buildUpiUri({ upiId, payeeName, amountPaise, note }: UpiRequest): string {
  const parameters = [
    // Some UPI apps do not decode %40 in the payee address.
    `pa=${encodeURIComponent(upiId).replace('%40', '@')}`,
    `pn=${encodeURIComponent(payeeName ?? upiId)}`,
    amountPaise !== null && `am=${formatFixedDecimal(amountPaise, 2)}`,
    'cu=INR',
    note && `tn=${encodeURIComponent(note)}`,
  ];
  return `upi://pay?${parameters.filter(Boolean).join('&')}`;
}
