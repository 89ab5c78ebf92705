import { emptyResponseSchema, sendApiRequest } from '../../api/apiClient';
import {
  type AccountResponse,
  accountResponseSchema,
  type AdBannerContent,
  adsConfigResponseSchema,
  tokenResponseSchema,
} from '../../api/contract';
import { decodeTokenClaims } from '../../api/tokenClaims';
import type { ServiceContext } from '../serviceContext';
import type { AppLockService } from './appLockService';
import type { SessionService } from './sessionService';

/** Most of a token's 30 days, so that a phone which is seldom online stays signed in. */
const TOKEN_REFRESH_MARGIN_MS = 25 * 24 * 60 * 60 * 1000;

export function createAccountService(
  { platform }: ServiceContext,
  sessions: SessionService,
  appLock: AppLockService,
) {
  function isRefreshDue(token: string, account: AccountResponse): boolean {
    const { exp, isPremium } = decodeTokenClaims(token);
    const remainingMs = exp * 1000 - platform.clock.getCurrentTime().getTime();
    return remainingMs < TOKEN_REFRESH_MARGIN_MS || isPremium !== account.isPremium;
  }

  async function refreshToken(): Promise<void> {
    const { data } = await sessions.sendRequest({
      method: 'POST',
      path: '/auth/refresh',
      responseSchema: tokenResponseSchema,
    });
    await sessions.updateSession(decodeTokenClaims(data.token).sessionId, { token: data.token });
  }

  return {
    /** Also updates the stored session and app lock, and refreshes the token when that is due. */
    async fetchAccount(): Promise<AccountResponse> {
      const { token, sessionId } = await sessions.getSession();
      const { data: account } = await sessions.sendRequest({
        method: 'GET',
        path: '/account',
        responseSchema: accountResponseSchema,
      });
      const { phone, isPremium, premiumExpiresAt } = account;
      await appLock.updateOwnerPhone(account);
      await sessions.updateSession(sessionId, { phone, isPremium, premiumExpiresAt });
      if (isRefreshDue(token, account)) {
        await refreshToken();
      }
      return account;
    },

    async savePassword(password: string): Promise<void> {
      await sessions.sendRequest({
        method: 'PUT',
        path: '/account/password',
        body: { password },
        responseSchema: emptyResponseSchema,
      });
    },

    async savePhoneCheck(isPhoneCheckEnabled: boolean): Promise<void> {
      await sessions.sendRequest({
        method: 'PUT',
        path: '/account/security',
        body: { isPhoneCheckEnabled },
        responseSchema: emptyResponseSchema,
      });
    },

    async fetchAdBanner(): Promise<AdBannerContent | null> {
      const { data } = await sendApiRequest(platform, {
        method: 'GET',
        path: '/ads/config',
        responseSchema: adsConfigResponseSchema,
      });
      return data.banner;
    },
  };
}
