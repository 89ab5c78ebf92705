import { type ReactNode, useEffect, useState } from 'react';

import { TEST_LOGINS } from '../../testLogins';

const SMS_POLL_INTERVAL_MS = 1500;

type OutboxState =
  { status: 'empty' | 'unreachable' } | { status: 'sent'; otpCode: string; phone: string };

async function fetchOutboxState(): Promise<OutboxState> {
  try {
    const response = await fetch('/api/dev/sms/latest');
    if (response.status !== 200) {
      return { status: 'empty' };
    }
    const { otpCode, phone } = await response.json();
    return { status: 'sent', otpCode, phone };
  } catch {
    return { status: 'unreachable' };
  }
}

function LatestSmsCode(): ReactNode {
  const [outbox, setOutbox] = useState<OutboxState>({ status: 'empty' });

  useEffect(() => {
    const pollOutbox = () => fetchOutboxState().then(setOutbox);
    pollOutbox();
    const intervalId = setInterval(pollOutbox, SMS_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  switch (outbox.status) {
    case 'empty':
      return <p>None yet. Codes appear here; no SMS is sent.</p>;
    case 'unreachable':
      return (
        <p className="warning">
          The dev API is not running, so sign-in and cloud backup say “Needs internet”. Start
          PostgreSQL, then run <code>npm run dev:api</code>.
        </p>
      );
    case 'sent':
      return (
        <p>
          <output>{outbox.otpCode}</output> to {outbox.phone}
        </p>
      );
  }
}

/** What a developer needs to sign in: the dev API's last SMS and its test logins. */
export function AccountPanel(): ReactNode {
  return (
    <>
      <section>
        <h2>Last SMS code</h2>
        <LatestSmsCode />
      </section>
      <section>
        <h2>Test logins</h2>
        <p>Sign in under Settings → Account.</p>
        <table>
          <tbody>
            {TEST_LOGINS.map(({ label, phone, password }) => (
              <tr key={phone}>
                <th scope="row">{label}</th>
                <td>
                  <code>{phone}</code>
                </td>
                <td>
                  <code>{password}</code>
                </td>
              </tr>
            ))}
          </tbody>
        </table>
      </section>
    </>
  );
}
