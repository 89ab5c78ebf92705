// The requests and responses of the API. The app and the server both import this file.
import * as v from 'valibot';

import { idSchema, ledgerDateSchema, phoneSchema } from '../domain/schemas';

const BYTES_PER_MEBIBYTE = 1024 * 1024;

export const OTP_CODE_LENGTH = 6;
export const OTP_LIFETIME_MINUTES = 5;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
/** Of one BackupFile or one part, after decompression. */
export const MAX_BACKUP_BODY_BYTE_COUNT = 8 * BYTES_PER_MEBIBYTE;
const MAX_BACKUP_PART_COUNT = 10_000;
/** Of all revisions and parts of one account, gzipped. */
export const MAX_ACCOUNT_STORAGE_BYTE_COUNT = 1024 * BYTES_PER_MEBIBYTE;

/** The HTTP status of each error code. Both 429 codes come with `Retry-After` in seconds. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  invalidOtpCode: 400,
  invalidCredentials: 400,
  invalidReceipt: 400,
  passwordTooCommon: 400,
  unauthorized: 401,
  premiumRequired: 403,
  phoneCheckRequired: 403,
  purchaseUnavailable: 403,
  notFound: 404,
  backupNotFound: 404,
  backupConflict: 409,
  receiptAlreadyUsed: 409,
  bodyTooLarge: 413,
  storageLimitExceeded: 413,
  backupPartMissing: 422,
  tooManyAttempts: 429,
  tooManyOtpRequests: 429,
  serverError: 500,
  smsFailed: 502,
  databaseUnavailable: 503,
} as const;

export type ServerErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = v.object({
  code: v.picklist(Object.keys(ERROR_STATUSES) as ServerErrorCode[]),
  message: v.string(),
});
export type ErrorResponse = v.InferOutput<typeof errorResponseSchema>;

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

// Sign-in

const otpCodeSchema = v.pipe(v.string(), v.digits(), v.length(OTP_CODE_LENGTH));

/** POST /auth/otp/request, answered with 204. */
export const otpRequestSchema = v.object({ phone: phoneSchema });

/** POST /auth/otp/verify. With a bearer token of the same account, it confirms that session. */
export const otpVerifyRequestSchema = v.object({ phone: phoneSchema, otpCode: otpCodeSchema });
export type OtpVerifyRequest = v.InferOutput<typeof otpVerifyRequestSchema>;

/** POST /auth/login */
export const loginRequestSchema = v.object({
  phone: phoneSchema,
  password: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PASSWORD_LENGTH)),
});
export type LoginRequest = v.InferOutput<typeof loginRequestSchema>;

/** The answer to POST /auth/otp/verify, /auth/login, /auth/refresh and /premium/purchase. */
export const tokenResponseSchema = v.object({ token: v.string() });
export type TokenResponse = v.InferOutput<typeof tokenResponseSchema>;

export const tokenClaimsSchema = v.object({
  userId: idSchema,
  sessionId: idSchema,
  isPremium: v.boolean(),
  /** Seconds since the epoch. */
  exp: v.number(),
});
export type TokenClaims = v.InferOutput<typeof tokenClaimsSchema>;

// Account, premium and ads

/** GET /account */
export const accountResponseSchema = v.object({
  userId: idSchema,
  phone: phoneSchema,
  isPremium: v.boolean(),
  /** In the past once premium has ended; null if the account never had it. */
  premiumExpiresAt: v.nullable(timestampSchema),
  lastCloudBackupAt: v.nullable(timestampSchema),
  hasPassword: v.boolean(),
  isPhoneCheckEnabled: v.boolean(),
  /** Whether this session gets `phoneCheckRequired` until it confirms a code. */
  isPhoneCheckRequired: v.boolean(),
});
export type AccountResponse = v.InferOutput<typeof accountResponseSchema>;

/** PUT /account/password, answered with 204. */
export const passwordRequestSchema = v.object({
  password: v.pipe(v.string(), v.minLength(MIN_PASSWORD_LENGTH), v.maxLength(MAX_PASSWORD_LENGTH)),
});

/** PUT /account/security, answered with 204. */
export const securityRequestSchema = v.object({ isPhoneCheckEnabled: v.boolean() });

/** POST /premium/purchase */
export const purchaseRequestSchema = v.object({ receipt: v.pipe(v.string(), v.nonEmpty()) });

const adBannerSchema = v.object({
  title: v.string(),
  text: v.nullable(v.string()),
  /** An `https:` or `tel:` URL. */
  linkUrl: v.nullable(v.string()),
});
export type AdBannerContent = v.InferOutput<typeof adBannerSchema>;

/** GET /ads/config; needs no token. */
export const adsConfigResponseSchema = v.object({ banner: v.nullable(adBannerSchema) });
export type AdsConfigResponse = v.InferOutput<typeof adsConfigResponseSchema>;

// Cloud backup

export const BACKUP_APP_ID = 'doodh-bahi';

const backupSummarySchema = v.object({
  businessName: v.nullable(v.pipe(v.string(), v.maxLength(200))),
  customerCount: countSchema,
  entryCount: countSchema,
  paymentCount: countSchema,
  billCount: countSchema,
  lastEntryDate: v.nullish(ledgerDateSchema),
});
export type BackupSummary = v.InferOutput<typeof backupSummarySchema>;

/** A hash of the part's content, chosen by the app. */
export const partIdSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));
const partIdsSchema = v.pipe(v.array(partIdSchema), v.maxLength(MAX_BACKUP_PART_COUNT));

const backupHeaderSchema = v.object({
  schemaVersion: v.pipe(countSchema, v.minValue(1)),
  exportedAt: timestampSchema,
  summary: backupSummarySchema,
});
export type BackupHeader = v.InferOutput<typeof backupHeaderSchema>;

/** PUT /backup. The server does not read the rows. */
export const backupFileSchema = v.object({
  app: v.literal(BACKUP_APP_ID),
  ...backupHeaderSchema.entries,
  tables: v.record(v.string(), v.array(v.unknown())),
  partIds: v.optional(partIdsSchema),
});
export type BackupFile = v.InferOutput<typeof backupFileSchema>;

/** PUT and GET /backup/parts/:partId */
export const backupPartSchema = v.pick(backupFileSchema, ['tables']);

/** The answer to PUT /backup. */
export const backupSavedResponseSchema = v.object({
  revisionId: idSchema,
  lastCloudBackupAt: timestampSchema,
});
export type BackupSavedResponse = v.InferOutput<typeof backupSavedResponseSchema>;

/** GET /backup and GET /backup/revisions/:revisionId */
export const backupResponseSchema = v.object({
  ...backupSavedResponseSchema.entries,
  backup: backupFileSchema,
});

const backupRevisionSchema = v.object({
  revisionId: idSchema,
  savedAt: timestampSchema,
  ...backupHeaderSchema.entries,
});
export type BackupRevision = v.InferOutput<typeof backupRevisionSchema>;

/** GET /backup/revisions; newest first, and empty without a backup. */
export const revisionsResponseSchema = v.object({ revisions: v.array(backupRevisionSchema) });
export type RevisionsResponse = v.InferOutput<typeof revisionsResponseSchema>;

/** POST /backup/parts/missing */
export const missingPartsRequestSchema = v.object({ partIds: partIdsSchema });
export const missingPartsResponseSchema = v.object({ missingPartIds: partIdsSchema });
export type MissingPartsResponse = v.InferOutput<typeof missingPartsResponseSchema>;

/** The value of the `ETag` and `If-Match` headers. */
export function formatEntityTag(revisionId: string): string {
  return `"${revisionId}"`;
}
