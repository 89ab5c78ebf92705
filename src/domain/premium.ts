import { CodedError } from './errors';

export type PremiumErrorCode = 'cancelled' | 'failed' | 'unavailable' | 'noPurchase';

export class PremiumError extends CodedError<PremiumErrorCode> {
  readonly scope = 'account.premium';
}
