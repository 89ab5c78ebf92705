import { type ApiPlatform, emptyResponseSchema, sendApiRequest } from './apiClient';
import { type LoginRequest, type OtpVerifyRequest, tokenResponseSchema } from './contract';

export async function requestOtpCode(platform: ApiPlatform, phone: string): Promise<void> {
  await sendApiRequest(platform, {
    method: 'POST',
    path: '/auth/otp/request',
    body: { phone },
    responseSchema: emptyResponseSchema,
  });
}

/** Resolves a token. It confirms the session of `token`, if given, or else opens a new one. */
export async function verifyOtpCode(
  platform: ApiPlatform,
  credentials: OtpVerifyRequest,
  token?: string,
): Promise<string> {
  const { data } = await sendApiRequest(platform, {
    method: 'POST',
    path: '/auth/otp/verify',
    token,
    body: credentials,
    responseSchema: tokenResponseSchema,
  });
  return data.token;
}

/** Resolves the token of a new session. */
export async function verifyPassword(
  platform: ApiPlatform,
  credentials: LoginRequest,
): Promise<string> {
  const { data } = await sendApiRequest(platform, {
    method: 'POST',
    path: '/auth/login',
    body: credentials,
    responseSchema: tokenResponseSchema,
  });
  return data.token;
}

/** Does not wait for the server: a discarded token that it could not revoke expires by itself. */
export function revokeToken(platform: ApiPlatform, token: string): void {
  sendApiRequest(platform, {
    method: 'POST',
    path: '/auth/logout',
    token,
    responseSchema: emptyResponseSchema,
  }).catch(() => undefined);
}
