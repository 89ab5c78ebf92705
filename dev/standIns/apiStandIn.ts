import {
  type AccountResponse,
  ERROR_STATUSES,
  type ServerErrorCode,
  type TokenClaims,
} from '../../src/api/contract';
import { decodeTokenClaims } from '../../src/api/tokenClaims';
import { createId } from '../../src/domain/ids';
import type { AppPlatform } from '../../src/platform/platform';
import type { MemoryPlatform } from './memoryPlatform';

export const STAND_IN_LOGIN = { phone: '9000000001', otpCode: '246810', password: 'gokul-dairy' };

const TOKEN_LIFETIME_SECONDS = 30 * 24 * 60 * 60;

/** `timeout` never answers. A status comes without the contract's error body, as from a proxy. */
type ApiFault = 'timeout' | 401 | 403 | 500 | null;

type StandInRequest = {
  /** Such as `PUT /backup`. */
  route: string;
  headers: Headers;
  body: Record<string, unknown>;
};
export type RouteHandler = (request: StandInRequest) => Response | Promise<Response>;

export type ApiStandIn = {
  fetch: AppPlatform['fetch'];
  /** The only account. Assign to its properties to change it on the server. */
  account: AccountResponse;
  /** Every request that was sent while online, oldest first. */
  requests: StandInRequest[];
  /** Applies to every request until it is set to null. */
  setFault(fault: ApiFault): void;
  /** `route` also matches its sub-paths, unless a longer route does. */
  setRoute(route: string, handler: RouteHandler): void;
};

export function createErrorResponse(code: ServerErrorCode, headers?: HeadersInit): Response {
  return Response.json({ code, message: code }, { status: ERROR_STATUSES[code], headers });
}

export function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}

function waitUntilAborted(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('AbortError')));
  });
}

function createAccountRoutes(
  account: AccountResponse,
  clock: MemoryPlatform['clock'],
): Record<string, RouteHandler> {
  function createTokenResponse({ headers }: StandInRequest): Response {
    const bearerToken = headers.get('Authorization')?.replace('Bearer ', '');
    const claims: TokenClaims = {
      userId: account.userId,
      sessionId: bearerToken ? decodeTokenClaims(bearerToken).sessionId : createId(),
      isPremium: account.isPremium,
      exp: clock.getCurrentTime().getTime() / 1000 + TOKEN_LIFETIME_SECONDS,
    };
    return Response.json({ token: `header.${btoa(JSON.stringify(claims))}.signature` });
  }

  function saveCheckedSettings(changes: Partial<AccountResponse>): Response {
    if (account.isPhoneCheckRequired) {
      return createErrorResponse('phoneCheckRequired');
    }
    Object.assign(account, changes);
    return createEmptyResponse();
  }

  return {
    'POST /auth/otp/request': createEmptyResponse,
    'POST /auth/otp/verify': request => {
      if (request.body.otpCode !== STAND_IN_LOGIN.otpCode) {
        return createErrorResponse('invalidOtpCode');
      }
      account.isPhoneCheckRequired = false;
      return createTokenResponse(request);
    },
    'POST /auth/login': request => {
      if (request.body.password !== STAND_IN_LOGIN.password) {
        return createErrorResponse('invalidCredentials');
      }
      account.isPhoneCheckRequired = account.isPhoneCheckEnabled;
      return createTokenResponse(request);
    },
    'POST /auth/refresh': createTokenResponse,
    'POST /auth/logout': createEmptyResponse,
    'GET /account': () => Response.json(account),
    'PUT /account/password': () => saveCheckedSettings({ hasPassword: true }),
    'PUT /account/security': ({ body }) => saveCheckedSettings(body),
    'POST /premium/purchase': request => {
      Object.assign(account, { isPremium: true, premiumExpiresAt: '2028-01-08T01:00:00.000Z' });
      return createTokenResponse(request);
    },
    'GET /ads/config': () => Response.json({ banner: null }),
  };
}

/** An in-memory API for tests of the app. It checks no token and limits no attempts. */
export function createApiStandIn({ apiUrl, clock, network }: MemoryPlatform): ApiStandIn {
  const account: AccountResponse = {
    userId: createId(),
    phone: STAND_IN_LOGIN.phone,
    isPremium: false,
    premiumExpiresAt: null,
    lastCloudBackupAt: null,
    hasPassword: false,
    isPhoneCheckEnabled: true,
    isPhoneCheckRequired: false,
  };
  const routes = createAccountRoutes(account, clock);
  const requests: StandInRequest[] = [];
  let activeFault: ApiFault = null;

  function findHandler(route: string): RouteHandler {
    if (!route.includes('/')) {
      return () => createErrorResponse('notFound');
    }
    return routes[route] ?? findHandler(route.slice(0, route.lastIndexOf('/')));
  }

  return {
    account,
    requests,
    setFault(fault) {
      activeFault = fault;
    },
    setRoute(route, handler) {
      routes[route] = handler;
    },
    async fetch(url, { method, headers, body, signal } = {}) {
      if (!network.isOnline()) {
        throw new TypeError('Network request failed');
      }
      const request = {
        route: `${method} ${url.slice(apiUrl.length)}`,
        headers: new Headers(headers),
        body: typeof body === 'string' ? JSON.parse(body) : {},
      };
      requests.push(request);
      if (activeFault === 'timeout') {
        return waitUntilAborted(signal);
      }
      if (activeFault !== null) {
        return new Response('<h1>Error</h1>', { status: activeFault });
      }
      return findHandler(request.route)(request);
    },
  };
}
