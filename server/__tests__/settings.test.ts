import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { parseServerSettings } from '../settings';

const ENVIRONMENT = {
  ...parseEnv(readFileSync(path.join(__dirname, '../../.env.example'), 'utf8')),
  DATABASE_URL: 'postgres://ledger:database-password@database.test/doodh_bahi',
  JWT_SECRET: 's'.repeat(32),
  SMS_GATEWAY_URL: 'http://kannel.test/cgi-bin/sendsms',
  SMS_GATEWAY_USERNAME: 'ledger',
  SMS_GATEWAY_PASSWORD: 'gateway-password',
  SMS_SENDER_ID: 'DOODHB',
};

function createSettingsError(...lines) {
  return new Error(['Invalid settings (see .env.example):', ...lines].join('\n  '));
}

it('accepts .env.example once its required values are set', () => {
  expect(parseServerSettings(ENVIRONMENT)).toEqual({
    databaseUrl: 'postgres://ledger:database-password@database.test/doodh_bahi',
    jwtSecret: 'ssssssssssssssssssssssssssssssss',
    address: { host: '127.0.0.1', port: 3000 },
    trustedProxies: ['127.0.0.1'],
    kannel: {
      url: 'http://kannel.test/cgi-bin/sendsms',
      username: 'ledger',
      password: 'gateway-password',
      senderId: 'DOODHB',
      dltIds: null,
    },
    adBanner: null,
  });
});

it('names every missing setting', () => {
  expect(() => parseServerSettings({})).toThrow(
    createSettingsError(
      'DATABASE_URL is not set',
      'JWT_SECRET is not set',
      'HOST is not set',
      'PORT is not set',
      'SMS_GATEWAY_URL is not set',
      'SMS_GATEWAY_USERNAME is not set',
      'SMS_GATEWAY_PASSWORD is not set',
      'SMS_SENDER_ID is not set',
    ),
  );
});

it.each([
  ['JWT_SECRET', '', 'is not set'],
  ['JWT_SECRET', 's'.repeat(31), 'must have 32 or more characters'],
  ['DATABASE_URL', 'mysql://a:b@c.test', 'must be a URL that begins with postgres: or postgresql:'],
  ['PORT', 'http', 'must be a number'],
  ['PORT', '65536', 'must be at most 65535'],
  ['SMS_GATEWAY_URL', 'kannel.test:13013', 'must be a URL that begins with http: or https:'],
  ['SMS_GATEWAY_URL', 'http://a:b@kannel.test', 'must not contain a username or password'],
  ['SMS_GATEWAY_PASSWORD', 'two\nlines', 'must be printable ASCII'],
  ['TRUSTED_PROXIES', '1', 'must be IP addresses or CIDR ranges, separated by commas'],
  ['AD_BANNER_URL', 'http://shop.test', 'must be a URL that begins with https: or tel:'],
])('rejects %s=%j without quoting the value', (name, value, expectedReason) => {
  expect(() => parseServerSettings({ ...ENVIRONMENT, [name]: value })).toThrow(
    createSettingsError(`${name} ${expectedReason}`),
  );
});

it.each([
  ['SMS_DLT_ENTITY_ID', 'SMS_DLT_ENTITY_ID and SMS_DLT_TEMPLATE_ID must be set together'],
  ['AD_BANNER_TEXT', 'AD_BANNER_TITLE must be set with AD_BANNER_TEXT or AD_BANNER_URL'],
])('rejects %s alone', (name, expectedMessage) => {
  expect(() => parseServerSettings({ ...ENVIRONMENT, [name]: '1101' })).toThrow(expectedMessage);
});

it('reads the DLT ids', () => {
  const dltVariables = { SMS_DLT_ENTITY_ID: '1101', SMS_DLT_TEMPLATE_ID: '1107' };

  const { kannel } = parseServerSettings({ ...ENVIRONMENT, ...dltVariables });

  expect(kannel.dltIds).toEqual({ entityId: '1101', templateId: '1107' });
});

it('reads a list of trusted proxies', () => {
  const settings = parseServerSettings({ ...ENVIRONMENT, TRUSTED_PROXIES: '192.0.2.0/24, ::1' });

  expect(settings.trustedProxies).toEqual(['192.0.2.0/24', '::1']);
});
