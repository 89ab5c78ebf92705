import { isAscii } from 'node:buffer';

import { SECOND_MS } from '../time';
import type { SmsGateway, SmsMessage } from './smsGateway';

const COUNTRY_CALLING_CODE = '+91';
/** Shorter than the app's request timeout, so that the app can report the failure. */
const SEND_TIMEOUT_MS = 10 * SECOND_MS;
/** Also the answer for a message that is queued while the SMS centre is down. */
const ACCEPTED_STATUS = 202;
const GSM_CODING = '0';
const UCS2_CODING = '2';

export type KannelSettings = {
  /** The address of `/cgi-bin/sendsms`. */
  url: string;
  username: string;
  password: string;
  senderId: string;
  /** The registration that Indian carriers require for a commercial SMS. */
  dltIds: { entityId: string; templateId: string } | null;
};

function buildHeaders(settings: KannelSettings, message: SmsMessage): Headers {
  const headers = new Headers({
    'Content-Type': 'text/plain; charset=UTF-8',
    'X-Kannel-Username': settings.username,
    'X-Kannel-Password': settings.password,
    'X-Kannel-From': settings.senderId,
    'X-Kannel-To': COUNTRY_CALLING_CODE + message.phone,
    'X-Kannel-Validity': String(message.validityMinutes),
    // Kannel accepts an Indian script with the GSM coding, and garbles it.
    'X-Kannel-Coding': isAscii(Buffer.from(message.text)) ? GSM_CODING : UCS2_CODING,
  });
  if (settings.dltIds) {
    const { entityId, templateId } = settings.dltIds;
    const metadata = `?smpp?dlt_entity_id=${entityId}&dlt_template_id=${templateId}`;
    headers.set('X-Kannel-Meta-Data', metadata);
  }
  return headers;
}

/** Uses POST, which keeps the password and the message out of URLs and access logs. */
export function createKannelGateway(settings: KannelSettings): SmsGateway {
  return {
    async sendMessage(message) {
      const response = await fetch(settings.url, {
        method: 'POST',
        headers: buildHeaders(settings, message),
        body: message.text,
        redirect: 'error',
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      });
      const responseText = await response.text();
      if (response.status !== ACCEPTED_STATUS) {
        throw new Error(`Kannel returned ${response.status}: ${responseText}`);
      }
    },
  };
}
