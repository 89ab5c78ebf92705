import type { TFunction } from 'i18next';

import { toLedgerDate } from '../../domain/dates';
import { formatFullDate } from '../../i18n/formatters';
import type { Session } from '../../services/account/sessionService';

/** "Until 4 Mar 2027", "Ended on 4 Jan 2027", or what premium gives. */
export function describePremiumStatus(t: TFunction, session: Session | null | undefined): string {
  if (!session?.premiumExpiresAt) {
    return t('account.premium.summary');
  }
  const date = formatFullDate(t, toLedgerDate(new Date(session.premiumExpiresAt)));
  return t(session.isPremium ? 'account.premium.until' : 'account.premium.ended', { date });
}
