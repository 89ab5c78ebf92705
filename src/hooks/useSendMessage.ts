import { Platform } from 'react-native';

import { showErrorToast } from '../components/toasts/showToast';
import { usePlatform } from './useServices';

export type MessageChannel = 'whatsApp' | 'sms';

export type OutgoingMessage = { phone: string | null; text: string };

const COUNTRY_CODE = '91';

function buildMessageUrl(channel: MessageChannel, phone: string, text: string): string {
  const encodedText = encodeURIComponent(text);
  if (channel === 'whatsApp') {
    return `https://wa.me/${COUNTRY_CODE}${phone}?text=${encodedText}`;
  }
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:+${COUNTRY_CODE}${phone}${separator}body=${encodedText}`;
}

/**
 * Returns a function that opens a prepared message in `channel`, or in the share sheet when there
 * is no phone or no app for the channel. It resolves false after showing a failure.
 */
export function useSendMessage(): (
  channel: MessageChannel,
  message: OutgoingMessage,
) => Promise<boolean> {
  const { links, share } = usePlatform();

  return async function sendMessage(channel, { phone, text }) {
    try {
      if (phone === null) {
        await share.shareText(text);
      } else {
        const url = buildMessageUrl(channel, phone, text);
        await links.openUrl(url).catch(() => share.shareText(text));
      }
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
