import type { SmsGateway, SmsMessage } from '../../server/sms/smsGateway';
import { OTP_CODE_LENGTH } from '../../src/api/contract';

type OutboxMessage = SmsMessage & { otpCode: string };

type SmsOutbox = SmsGateway & {
  /** Without `phone`, returns the latest message to any phone. */
  findLatestMessage(phone?: string): OutboxMessage | undefined;
};

/** A gateway that keeps its messages in memory. */
export function createSmsOutbox(onMessage?: (message: SmsMessage) => void): SmsOutbox {
  const messages: OutboxMessage[] = [];
  return {
    async sendMessage(message) {
      messages.push({ ...message, otpCode: message.text.slice(0, OTP_CODE_LENGTH) });
      onMessage?.(message);
    },
    findLatestMessage: phone => messages.findLast(message => !phone || message.phone === phone),
  };
}
