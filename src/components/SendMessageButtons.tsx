import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type MessageChannel, type OutgoingMessage, useSendMessage } from '../hooks/useSendMessage';
import { AppButton } from './buttons/AppButton';
import { ButtonRow } from './buttons/ButtonRow';

type Props = OutgoingMessage & {
  /** Called once the message is handed to another app, which does not report delivery. */
  onSent?: () => void;
};

/** WhatsApp and SMS, or the share sheet when there is no phone. */
export function SendMessageButtons({ phone, text, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const sendMessage = useSendMessage();

  async function openChannel(channel: MessageChannel): Promise<void> {
    if (await sendMessage(channel, { phone, text })) {
      onSent?.();
    }
  }

  if (phone === null) {
    return (
      <AppButton
        icon="share-variant-outline"
        label={t('bills.channels.shareText')}
        onPress={() => openChannel('whatsApp')}
        testID="send-share"
      />
    );
  }
  return (
    <ButtonRow>
      <AppButton
        icon="message-text-outline"
        label={t('bills.channels.sms')}
        onPress={() => openChannel('sms')}
        testID="send-sms"
        variant="secondary"
      />
      <AppButton
        icon="whatsapp"
        label={t('bills.channels.whatsApp')}
        onPress={() => openChannel('whatsApp')}
        testID="send-whatsapp"
      />
    </ButtonRow>
  );
}
