import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/buttons/AppButton';
import { Chip } from '../../components/Chip';
import { AppDialog } from '../../components/dialogs/AppDialog';
import { MoneyFigure } from '../../components/Figure';
import { UpiQrCode } from '../../components/UpiQrCode';
import type { UpiRequest } from '../../domain/bills/upi';

const QR_CODE_SIZE = 232;

/** Opens a QR code for the customer to scan at the door. */
export function UpiQrChip({ onOpen, ...request }: UpiRequest & { onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openDialog(): void {
    setIsOpen(true);
    onOpen();
  }

  function closeDialog(): void {
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        icon="qrcode"
        label={t('entries.payment.showQr')}
        onPress={openDialog}
        testID="show-qr"
      />
      {isOpen && (
        <AppDialog title={t('entries.payment.scanToPay')} onClose={closeDialog}>
          <View style={styles.request}>
            {request.amountPaise !== null && (
              <MoneyFigure isExact paise={request.amountPaise} size="hero" color="primary" />
            )}
            <UpiQrCode {...request} size={QR_CODE_SIZE} />
            <AppText variant="label" align="center">
              {request.upiId}
            </AppText>
            <AppText variant="caption" color="muted" align="center">
              {t('entries.payment.saveAfterScan')}
            </AppText>
          </View>
          <AppButton
            label={t('common.close')}
            onPress={closeDialog}
            testID="close-qr"
            variant="secondary"
          />
        </AppDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ request: { alignItems: 'center', gap: 6 } });
