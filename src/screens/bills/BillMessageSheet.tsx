import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetHeader } from '../../components/layout/Headers';
import { Sheet } from '../../components/layout/Sheet';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryFallback } from '../../components/states/QueryContent';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { buildBillMessage } from '../../i18n/billText';
import type { ScreenProps } from '../../navigation/screenParams';
import { MessageSheet } from './MessageSheet';

export function BillMessageSheet({ route }: ScreenProps<'BillMessage'>): ReactNode {
  const { t } = useTranslation();
  const { billId, language } = route.params;
  const statementQuery = useLedgerQuery(['billStatement', billId], services =>
    services.bills.getStatement(billId),
  );
  const sentMutation = useLedgerMutation(services => services.bills.markBillSent(billId));
  const title = t('bills.detail.message');

  if (!statementQuery.isSuccess) {
    return (
      <Sheet>
        <SheetHeader title={title} />
        <QueryFallback
          query={statementQuery}
          skeleton={<LoadingSkeleton cardHeights={[380]} rowCount={0} />}
        />
      </Sheet>
    );
  }
  const statement = statementQuery.data;
  return (
    <MessageSheet
      title={title}
      customer={statement.customer}
      initialLanguage={language}
      buildText={translator => buildBillMessage(translator, statement)}
      onSent={sentMutation.mutate}
    />
  );
}
