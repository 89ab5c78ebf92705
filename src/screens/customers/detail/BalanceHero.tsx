import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AppButton } from '../../../components/buttons/AppButton';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { MoneyFigure } from '../../../components/Figure';
import { HeroCard } from '../../../components/HeroCard';
import { getBalanceStatus } from '../../../domain/balance';
import type { Customer } from '../../../domain/customer';

export function BalanceHero({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: customerId, type, receivablePaise } = customer;
  return (
    <HeroCard>
      <View accessible>
        <AppText variant="caption" color="heroCaption" testID="customer-balance-status">
          {t(`ledger.balance.${getBalanceStatus(type, receivablePaise)}`)}
        </AppText>
        <MoneyFigure paise={receivablePaise} size="hero" color="onHero" testID="customer-balance" />
      </View>
      <ButtonRow>
        <AppButton
          variant="hero"
          icon="receipt-text-outline"
          label={t('bills.builder.title')}
          onPress={() => navigation.navigate('BillBuilder', { customerId })}
          testID="make-bill"
        />
        {receivablePaise > 0 && (
          <AppButton
            variant="heroSecondary"
            icon="whatsapp"
            label={t('customers.detail.remind')}
            onPress={() => navigation.navigate('Reminder', { customerId })}
            testID="remind"
          />
        )}
      </ButtonRow>
    </HeroCard>
  );
}
