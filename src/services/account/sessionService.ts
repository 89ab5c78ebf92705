import { Mutex } from 'async-mutex';
import * as v from 'valibot';

import { type ApiRequest, type ApiResponse, sendApiRequest } from '../../api/apiClient';
import { ApiError, hasApiErrorCode } from '../../api/apiError';
import { requestOtpCode, revokeToken, verifyOtpCode, verifyPassword } from '../../api/authApi';
import type { LoginRequest, OtpVerifyRequest } from '../../api/contract';
import { decodeTokenClaims } from '../../api/tokenClaims';
import type { ServiceContext } from '../serviceContext';
import { createSecureItem } from './secureItem';

const sessionSchema = v.object({
  token: v.string(),
  sessionId: v.string(),
  userId: v.string(),
  phone: v.string(),
  isPremium: v.boolean(),
  /** Null until the account has been fetched, and for one that never had premium. */
  premiumExpiresAt: v.nullable(v.string()),
});

/** What the phone knows of the signed-in account without a connection. */
export type Session = v.InferOutput<typeof sessionSchema>;

/** `signOutError` is the 401 that ended the session, if one did. */
type SessionListener = (signOutError?: ApiError) => Promise<void>;

export function createSessionService({ platform }: ServiceContext) {
  const storedSession = createSecureItem(platform.secureStorage, 'session', sessionSchema);
  const listeners = new Set<SessionListener>();
  const mutex = new Mutex();

  async function findSession(): Promise<Session | null> {
    const session = await storedSession.readValue();
    if (
      session?.premiumExpiresAt &&
      new Date(session.premiumExpiresAt) <= platform.clock.getCurrentTime()
    ) {
      return { ...session, isPremium: false };
    }
    return session;
  }

  async function getSession(): Promise<Session> {
    const session = await findSession();
    if (!session) {
      throw new ApiError('unauthorized', 'secure storage holds no session');
    }
    return session;
  }

  async function saveSession(session: Session | null, signOutError?: ApiError): Promise<void> {
    await (session ? storedSession.writeValue(session) : storedSession.removeValue());
    await Promise.all([...listeners].map(listener => listener(signOutError)));
  }

  /** Ignores a response that arrives after its session has been signed out or replaced. */
  function changeCurrentSession(
    sessionId: string,
    applyChange: (session: Session) => Promise<void>,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      const session = await storedSession.readValue();
      if (session?.sessionId === sessionId) {
        await applyChange(session);
      }
    });
  }

  function openSession(token: string, phone: string): Promise<void> {
    const { sessionId, userId, isPremium } = decodeTokenClaims(token);
    const session = { token, sessionId, userId, phone, isPremium, premiumExpiresAt: null };
    return mutex.runExclusive(() => saveSession(session));
  }

  return {
    findSession,
    getSession,

    /** Calls `listener` after each change of the session. Returns the function that unsubscribes. */
    addListener(listener: SessionListener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    requestCode: (phone: string): Promise<void> => requestOtpCode(platform, phone),

    /** Also confirms the current session for the phone check, if it is of the same account. */
    async signInWithCode(credentials: OtpVerifyRequest): Promise<void> {
      const session = await findSession();
      const token = await verifyOtpCode(platform, credentials, session?.token);
      await openSession(token, credentials.phone);
    },

    async signInWithPassword(credentials: LoginRequest): Promise<void> {
      await openSession(await verifyPassword(platform, credentials), credentials.phone);
    },

    /** Works offline. The ledger and the app password stay. */
    async endSession(): Promise<void> {
      const { token } = await getSession();
      await mutex.runExclusive(() => saveSession(null));
      revokeToken(platform, token);
    },

    updateSession(sessionId: string, changes: Partial<Session>): Promise<void> {
      return changeCurrentSession(sessionId, session => saveSession({ ...session, ...changes }));
    },

    /** Sends `request` with the session's token. A 401 signs out and keeps the ledger. */
    async sendRequest<Data>(request: Omit<ApiRequest<Data>, 'token'>): Promise<ApiResponse<Data>> {
      const { token, sessionId } = await getSession();
      try {
        return await sendApiRequest(platform, { ...request, token });
      } catch (error) {
        if (hasApiErrorCode(error, 'unauthorized')) {
          await changeCurrentSession(sessionId, () => saveSession(null, error));
        }
        throw error;
      }
    },
  };
}

export type SessionService = ReturnType<typeof createSessionService>;
