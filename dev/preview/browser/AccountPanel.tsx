import { type ReactNode, useEffect, useState } from 'react';

import { TEST_LOGINS } from '../../testLogins';

const SMS_POLL_INTERVAL_MS = 2000;

async function fetchLatestSmsSummary(): Promise<string> {
  try {
    const response = await fetch('/api/dev/sms/latest');
    if (!response.ok) {
      return 'None sent yet';
    }
    const { otpCode, phone } = await response.json();
    return `${otpCode} to ${phone}`;
  } catch {
    return 'The dev API is not running';
  }
}

/** What a developer needs to sign in: the dev API's last SMS and its test logins. */
export function AccountPanel(): ReactNode {
  const [smsSummary, setSmsSummary] = useState('…');

  useEffect(() => {
    const intervalId = setInterval(
      () => fetchLatestSmsSummary().then(setSmsSummary),
      SMS_POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  return (
    <>
      <h2>Last SMS code</h2>
      <output>{smsSummary}</output>
      <h2>Test logins</h2>
      {TEST_LOGINS.map(({ label, phone, password }) => (
        <p key={phone}>
          {label}
          <br />
          <code>{phone}</code> <code>{password}</code>
        </p>
      ))}
    </>
  );
}
