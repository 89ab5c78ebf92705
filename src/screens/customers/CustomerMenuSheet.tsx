import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { SheetHeader } from '../../components/layout/Headers';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Sheet } from '../../components/layout/Sheet';
import { LinkRow } from '../../components/ListRow';
import { useCustomers } from '../../hooks/ledgerQueries';
import type { RootStackParams } from '../../navigation/screenParams';

export function CustomerMenuSheet(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customers = useCustomers().data ?? [];

  function openScreen(screenName: keyof RootStackParams): void {
    navigation.dispatch(StackActions.replace(screenName));
  }

  return (
    <Sheet>
      <SheetHeader title={t('customers.menu.title')} />
      <ScrollContent>
        <RowCard>
          {customers.length > 0 && (
            <LinkRow
              icon="receipt-text-outline"
              title={t('bills.batch.title')}
              onPress={() => openScreen('BillAll')}
              testID="menu-bill-all"
            />
          )}
          {customers.some(customer => customer.type === 'seller') && (
            <LinkRow
              icon="hand-coin-outline"
              title={t('payout.title')}
              onPress={() => openScreen('Payout')}
              testID="menu-payout"
            />
          )}
          <LinkRow
            icon="map-marker-path"
            title={t('routes.title')}
            onPress={() => openScreen('Routes')}
            testID="menu-routes"
          />
          <LinkRow
            icon="file-import-outline"
            title={t('customerImport.title')}
            subtitle={t('customerImport.subtitle')}
            onPress={() => openScreen('CustomerImport')}
            testID="menu-import"
          />
        </RowCard>
      </ScrollContent>
    </Sheet>
  );
}
