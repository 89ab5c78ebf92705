import {
  getAccount,
  OTHER_PHONE,
  PASSWORD,
  PHONE,
  sendLogin,
  setPassword,
  signInWithCode,
  signInWithPremium,
  startTestApi,
} from '../../../dev/testing/server/testApi';
import { buildBackupFile, createBackupClient } from '../../../dev/testing/server/testBackups';
import { parseOperatorCommand } from '../commandParser';

function runCommand(api, ...commandArguments) {
  return parseOperatorCommand(commandArguments)(api.context);
}

it.each([
  [[], 'Usage: npm run operator'],
  [['grant-premium', PHONE], 'Usage: npm run operator'],
  [['grant-premium', '98765', '2100-03-31'], '"98765" is not a ten-digit phone number'],
  [['grant-premium', PHONE, '31/03/2100'], '"31/03/2100" is not a date in the form YYYY-MM-DD'],
  [['grant-premium', PHONE, '2100-02-30'], '"2100-02-30" is not a date in the form YYYY-MM-DD'],
])('rejects the arguments %j', (commandArguments, expectedMessage) => {
  expect(() => parseOperatorCommand(commandArguments)).toThrow(expectedMessage);
});

describe('grant-premium', () => {
  it('grants premium until the end of the day in India', async () => {
    const api = await startTestApi();
    const token = await signInWithCode(api);

    await runCommand(api, 'grant-premium', '+91 98765 43210', '2100-03-31');

    expect((await getAccount(api, token)).body).toMatchObject({
      isPremium: true,
      premiumExpiresAt: '2100-03-31T18:29:59.999Z',
    });
  });

  it('rejects a date in the past', async () => {
    const api = await startTestApi();
    await signInWithCode(api);

    await expect(runCommand(api, 'grant-premium', PHONE, '2099-12-31')).rejects.toThrow(
      '2099-12-31 is in the past',
    );
  });

  it('rejects a date that would shorten premium', async () => {
    const api = await startTestApi();
    await signInWithPremium(api);

    await expect(runCommand(api, 'grant-premium', PHONE, '2100-03-31')).rejects.toThrow(
      '9876543210 already has premium until 2101-01-01T00:00:00.000Z',
    );
  });

  it('rejects a phone without an account', async () => {
    const api = await startTestApi();

    await expect(runCommand(api, 'grant-premium', PHONE, '2100-03-31')).rejects.toThrow(
      'No account has the phone 9876543210',
    );
  });
});

describe('end-premium', () => {
  it('applies at once to an open session', async () => {
    const api = await startTestApi();
    const token = await signInWithPremium(api);

    await runCommand(api, 'end-premium', PHONE);

    expect((await getAccount(api, token)).body.isPremium).toBe(false);
  });

  it('keeps the backup for a later grant', async () => {
    const api = await startTestApi();
    const client = await createBackupClient(api);
    await client.uploadBackup(buildBackupFile());

    await runCommand(api, 'end-premium', PHONE);
    await runCommand(api, 'grant-premium', PHONE, '2100-03-31');

    expect((await client.sendRequest('GET /backup')).statusCode).toBe(200);
  });

  it('rejects an account without premium', async () => {
    const api = await startTestApi();
    await signInWithCode(api);

    await expect(runCommand(api, 'end-premium', PHONE)).rejects.toThrow(
      '9876543210 does not have premium',
    );
  });
});

describe('change-phone', () => {
  it('lets the new phone open the same account', async () => {
    const api = await startTestApi();
    const { userId } = (await getAccount(api, await signInWithCode(api))).body;

    await runCommand(api, 'change-phone', PHONE, OTHER_PHONE);

    const { body } = await getAccount(api, await signInWithCode(api, OTHER_PHONE));
    expect(body).toMatchObject({ userId, phone: '9123456780' });
  });

  it('ends the sessions', async () => {
    const api = await startTestApi();
    const token = await signInWithCode(api);

    await runCommand(api, 'change-phone', PHONE, OTHER_PHONE);

    expect((await getAccount(api, token)).statusCode).toBe(401);
  });

  it('clears the password', async () => {
    const api = await startTestApi();
    await setPassword(api, await signInWithCode(api));

    await runCommand(api, 'change-phone', PHONE, OTHER_PHONE);

    expect((await sendLogin(api, PASSWORD, OTHER_PHONE)).errorCode).toBe('invalidCredentials');
  });

  it('rejects a new phone that has an account', async () => {
    const api = await startTestApi();
    await signInWithCode(api);
    await signInWithCode(api, OTHER_PHONE);

    await expect(runCommand(api, 'change-phone', PHONE, OTHER_PHONE)).rejects.toThrow(
      '9123456780 has an account',
    );
  });
});
