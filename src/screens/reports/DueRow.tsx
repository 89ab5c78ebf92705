import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextBadge } from '../../components/Badges';
import { BalanceSummary } from '../../components/BalanceSummary';
import { ListRow } from '../../components/ListRow';
import { countDaysBetween, type LedgerDate } from '../../domain/dates';
import type { Due } from '../../domain/reports/dues';

function describeLastPayment(t: TFunction, { lastPaymentDate }: Due, today: LedgerDate): string {
  if (lastPaymentDate === null) {
    return t('reports.dues.neverPaid');
  }
  const count = countDaysBetween(lastPaymentDate, today);
  return count > 0 ? t('reports.dues.paidDaysAgo', { count }) : t('reports.dues.paidToday');
}

export function DueRow({
  due,
  rank,
  today,
}: {
  due: Due;
  rank: number;
  today: LedgerDate;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={due.name}
      subtitle={describeLastPayment(t, due, today)}
      leading={<TextBadge text={String(rank)} />}
      trailing={<BalanceSummary customer={due} />}
      onPress={() => navigation.navigate('CustomerDetail', { customerId: due.id })}
      testID={`due-${rank}`}
    />
  );
}
