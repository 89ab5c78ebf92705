import type { ServiceContext } from '../serviceContext';
import { createAccountService } from './accountService';
import { createAppLockService } from './appLockService';
import { createPremiumService } from './premiumService';
import { createSessionService } from './sessionService';

export function createAccountServices(context: ServiceContext) {
  const session = createSessionService(context);
  const appLock = createAppLockService(context);
  return {
    session,
    account: createAccountService(context, session, appLock),
    premium: createPremiumService(session),
    appLock,
  };
}
