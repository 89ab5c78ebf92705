import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/buttons/AppButton';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { MoneyFigure } from '../../components/Figure';
import { HeroCard } from '../../components/HeroCard';
import { InlineNotice } from '../../components/InlineNotice';
import type { BatchFilter } from '../../domain/bills/billDraft';
import {
  applyRecoveries,
  type PayoutSheet,
  type Recoveries,
  sumPayoutLines,
} from '../../domain/bills/payout';
import type { DateRange } from '../../domain/dates';
import { ALL_ROUTES } from '../../domain/route';
import { useToday } from '../../hooks/useToday';
import { formatLitres, joinDetails } from '../../i18n/formatters';
import { GAP } from '../../styles/metrics';
import { usePdfExport } from '../bills/usePdfExport';

type Props = { sheet: PayoutSheet; cycle: DateRange; recoveries: Recoveries };

/** The total still to pay, or the total paid once no farmer is pending. */
export function PayoutSummary({ sheet, cycle, recoveries }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { pendingPayouts, recordedPayouts, excludedCustomers } = sheet;
  const isPending = pendingPayouts.length > 0;
  const totals = sumPayoutLines(
    isPending ? applyRecoveries(pendingPayouts, recoveries) : recordedPayouts,
  );
  const statementFilter: BatchFilter = {
    period: cycle,
    customerType: 'seller',
    routeFilter: ALL_ROUTES,
  };
  const excludedNames = excludedCustomers.map(customer => customer.name).join(', ');
  const registerExport = usePdfExport(t('payout.register.title'), services =>
    services.billPdfs.createRegisterPdf(cycle, recoveries),
  );
  return (
    <View style={styles.container}>
      <HeroCard>
        <View accessible>
          <AppText variant="caption" color="heroCaption">
            {isPending ? t('payout.toPay') : t('bills.lines.paid')}
          </AppText>
          <MoneyFigure paise={totals.paidPaise} size="hero" color="onHero" testID="payout-total" />
          <AppText variant="label" color="onHero">
            {joinDetails(
              t('payout.farmerCount', { count: totals.farmerCount }),
              formatLitres(t, totals.centilitres),
            )}
          </AppText>
        </View>
        <ButtonRow>
          <AppButton
            icon="printer-outline"
            label={t('payout.register.title')}
            isLoading={registerExport.isPending}
            onPress={registerExport.startExport}
            testID="print-register"
            variant="heroSecondary"
          />
          {recordedPayouts.length > 0 && (
            <AppButton
              icon="send-outline"
              label={t('payout.sendStatements')}
              onPress={() => navigation.navigate('BillSendList', statementFilter)}
              testID="send-statements"
              variant="hero"
            />
          )}
        </ButtonRow>
      </HeroCard>
      {isPending && cycle.toDate === today && (
        <InlineNotice icon="clock-outline" tone="warning" message={t('payout.includesToday')} />
      )}
      {excludedCustomers.length > 0 && (
        <InlineNotice message={t('payout.excluded', { names: excludedNames })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: GAP } });
