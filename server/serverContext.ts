import type { AdBannerContent } from '../src/api/contract';
import type { Database } from './database/connection';
import type { ReceiptVerifier } from './premium/receiptVerifier';
import type { SmsGateway } from './sms/smsGateway';
import type { ServerClock } from './time';

export type StorageContext = { database: Database; clock: ServerClock };

/** Everything that the routes depend on. An entry point hands it to `buildServer`. */
export type ServerContext = StorageContext & {
  jwtSecret: string;
  smsGateway: SmsGateway;
  /** Null on a server without store billing. */
  receiptVerifier: ReceiptVerifier | null;
  adBanner: AdBannerContent | null;
};
