import { makeStyles } from '@rneui/themed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/buttons/AppButton';
import { IconAction } from '../../components/buttons/IconAction';
import { Card } from '../../components/Card';
import { AppDialog } from '../../components/dialogs/AppDialog';
import { SendMessageButtons } from '../../components/SendMessageButtons';
import type { Customer } from '../../domain/customer';
import type { MilkEntry } from '../../domain/records';
import { useBusiness } from '../../hooks/ledgerQueries';
import type { OutgoingMessage } from '../../hooks/useSendMessage';
import { buildSlipText } from './slipText';

function SlipDialog({ onClose, ...message }: OutgoingMessage & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <AppDialog title={t('entries.milk.sendSlip')} onClose={onClose}>
      <Card style={styles.slip}>
        <AppText testID="slip-text">{message.text}</AppText>
      </Card>
      <SendMessageButtons {...message} onSent={onClose} />
      <AppButton label={t('common.close')} onPress={onClose} testID="close-slip" variant="text" />
    </AppDialog>
  );
}

type Props = { customer: Customer; entry: MilkEntry };

/** Opens the slip of a saved entry, to send by WhatsApp or SMS. */
export function SendSlipAction({ customer, entry }: Props): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness().data;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconAction
        icon="send-outline"
        label={t('entries.milk.sendSlip')}
        onPress={() => setIsOpen(true)}
        testID="send-slip"
      />
      {isOpen && business && (
        <SlipDialog
          phone={customer.phone}
          text={buildSlipText(business, customer, entry)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  slip: { borderStyle: 'dashed', borderColor: colors.muted, backgroundColor: colors.background },
}));
