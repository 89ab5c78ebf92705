import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { LinkRow } from '../../components/ListRow';
import { useBusiness } from '../../hooks/ledgerQueries';

/** Renders nothing once the business has a UPI ID. */
export function MissingUpiIdNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: business } = useBusiness();
  if (!business || business.upiId !== null) {
    return null;
  }
  return (
    <RowCard>
      <LinkRow
        icon="qrcode-plus"
        title={t('settings.business.addUpiId')}
        subtitle={t('settings.business.upiIdHint')}
        onPress={() => navigation.navigate('BusinessDetails', { focusesUpiId: true })}
        testID="add-upi-id"
      />
    </RowCard>
  );
}
