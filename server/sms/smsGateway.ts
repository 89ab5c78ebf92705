export type SmsMessage = {
  /** Ten digits, without the country code. */
  phone: string;
  text: string;
  /** The gateway discards a message that it cannot deliver within this time. */
  validityMinutes: number;
};

export interface SmsGateway {
  /** Resolves once the gateway has accepted the message. */
  sendMessage(message: SmsMessage): Promise<void>;
}
