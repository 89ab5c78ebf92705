import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';

const SALT_BYTE_COUNT = 16;
/**
 * Hermes interprets PBKDF2 at every unlock: this count takes about 100 ms on a development machine
 * and several times that on a cheap phone. No usable count protects 4 digits from an offline
 * search; the encrypted storage and the lockout do that.
 */
const ITERATION_COUNT = 2000;
/** Each yield to the event loop costs a frame on a phone. */
const YIELD_INTERVAL_MS = 100;

export const passwordHashSchema = v.object({
  saltHex: v.string(),
  iterationCount: v.number(),
  digestHex: v.string(),
});
type PasswordHash = v.InferOutput<typeof passwordHashSchema>;

async function deriveDigestHex(
  password: string,
  saltHex: string,
  iterationCount: number,
): Promise<string> {
  const options = { c: iterationCount, asyncTick: YIELD_INTERVAL_MS };
  return bytesToHex(await pbkdf2Async(sha256, password, hexToBytes(saltHex), options));
}

export async function hashPassword(password: string): Promise<PasswordHash> {
  const saltHex = bytesToHex(randomBytes(SALT_BYTE_COUNT));
  const digestHex = await deriveDigestHex(password, saltHex, ITERATION_COUNT);
  return { saltHex, iterationCount: ITERATION_COUNT, digestHex };
}

export async function matchesPasswordHash(password: string, hash: PasswordHash): Promise<boolean> {
  return (await deriveDigestHex(password, hash.saltHex, hash.iterationCount)) === hash.digestHex;
}
