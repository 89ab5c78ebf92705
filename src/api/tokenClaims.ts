import { jwtDecode } from 'jwt-decode';
import * as v from 'valibot';

import { type TokenClaims, tokenClaimsSchema } from './contract';

/** Checks no signature. The server checks it, and the premium status, on every call. */
export function decodeTokenClaims(token: string): TokenClaims {
  return v.parse(tokenClaimsSchema, jwtDecode(token));
}
