import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetHeader } from '../../components/layout/Headers';
import { Sheet } from '../../components/layout/Sheet';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { StatusPage } from '../../components/states/StatusMessage';
import { getCustomerLanguage } from '../../domain/bills/billStatement';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useToday } from '../../hooks/useToday';
import { buildReminderMessage } from '../../i18n/billText';
import type { ScreenProps } from '../../navigation/screenParams';
import { MessageSheet } from './MessageSheet';

export function ReminderSheet({ route }: ScreenProps<'Reminder'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { customerId } = route.params;
  const partiesQuery = useLedgerQuery(['reminderParties', customerId], services =>
    services.bills.getReminderParties(customerId),
  );
  const { data: parties, isSuccess } = partiesQuery;
  const title = t('bills.reminder.title');

  if (isSuccess && parties.customer.receivablePaise > 0) {
    return (
      <MessageSheet
        title={title}
        customer={parties.customer}
        initialLanguage={getCustomerLanguage(parties)}
        buildText={translator => buildReminderMessage(translator, parties, today)}
      />
    );
  }
  return (
    <Sheet>
      <SheetHeader title={title} />
      <QueryContent
        query={partiesQuery}
        skeleton={<LoadingSkeleton cardHeights={[260]} rowCount={0} />}
      >
        {({ customer }) => (
          <StatusPage
            icon="check-circle-outline"
            tone="moneyIn"
            title={t('bills.reminder.nothingDue')}
            message={t('bills.reminder.nothingDueMessage', { name: customer.name })}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
