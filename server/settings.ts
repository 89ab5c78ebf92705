import { existsSync } from 'node:fs';
import { isIP } from 'node:net';

import ipaddr from 'ipaddr.js';
import * as v from 'valibot';

import type { AdBannerContent } from '../src/api/contract';
import { CommandError } from './commandLine';
import type { KannelSettings } from './sms/kannelGateway';

const ENVIRONMENT_FILE_PATH = '.env';
const MIN_JWT_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

type Environment = Record<string, string | undefined>;

type ServerSettings = {
  databaseUrl: string;
  jwtSecret: string;
  address: { host: string; port: number };
  trustedProxies?: string[];
  kannel: KannelSettings;
  adBanner: AdBannerContent | null;
};

function createUrlSchema(protocols: string[]): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      text => URL.canParse(text) && protocols.includes(new URL(text).protocol),
      `must be a URL that begins with ${protocols.join(' or ')}`,
    ),
  );
}

const portSchema = v.pipe(
  v.string(),
  v.digits('must be a number'),
  v.transform(Number),
  v.maxValue(MAX_PORT, `must be at most ${MAX_PORT}`),
);

const addressListSchema = v.pipe(
  v.string(),
  v.transform(text => text.split(',').map(address => address.trim())),
  v.everyItem(
    address => isIP(address) > 0 || ipaddr.isValidCIDR(address),
    'must be IP addresses or CIDR ranges, separated by commas',
  ),
);

// `fetch` rejects the values that fail these two schemas, with an error that quotes them.
const gatewayUrlSchema = v.pipe(
  createUrlSchema(['http:', 'https:']),
  v.check(url => !url.includes('@'), 'must not contain a username or password'),
);
const headerValueSchema = v.pipe(v.string(), v.regex(/^[ -~]+$/, 'must be printable ASCII'));

const dltIdSchema = v.pipe(v.string(), v.digits('must contain only digits'));

const databaseSchema = v.object(
  { DATABASE_URL: createUrlSchema(['postgres:', 'postgresql:']) },
  'is not set',
);

const serverSchema = v.pipe(
  v.object(
    {
      ...databaseSchema.entries,
      JWT_SECRET: v.pipe(
        v.string(),
        v.minLength(MIN_JWT_SECRET_LENGTH, `must have ${MIN_JWT_SECRET_LENGTH} or more characters`),
      ),
      HOST: v.string(),
      PORT: portSchema,
      TRUSTED_PROXIES: v.optional(addressListSchema),
      SMS_GATEWAY_URL: gatewayUrlSchema,
      SMS_GATEWAY_USERNAME: headerValueSchema,
      SMS_GATEWAY_PASSWORD: headerValueSchema,
      SMS_SENDER_ID: headerValueSchema,
      SMS_DLT_ENTITY_ID: v.optional(dltIdSchema),
      SMS_DLT_TEMPLATE_ID: v.optional(dltIdSchema),
      AD_BANNER_TITLE: v.optional(v.string()),
      AD_BANNER_TEXT: v.nullish(v.string(), null),
      AD_BANNER_URL: v.nullish(createUrlSchema(['https:', 'tel:']), null),
    },
    'is not set',
  ),
  v.check(
    values => Boolean(values.SMS_DLT_ENTITY_ID) === Boolean(values.SMS_DLT_TEMPLATE_ID),
    'SMS_DLT_ENTITY_ID and SMS_DLT_TEMPLATE_ID must be set together',
  ),
  v.check(
    values => Boolean(values.AD_BANNER_TITLE) || !(values.AD_BANNER_TEXT || values.AD_BANNER_URL),
    'AD_BANNER_TITLE must be set with AD_BANNER_TEXT or AD_BANNER_URL',
  ),
);

function describeIssue(issue: v.GenericIssue): string {
  const variableName = v.getDotPath(issue);
  return variableName ? `${variableName} ${issue.message}` : issue.message;
}

/** An empty variable counts as unset. The error names every invalid variable, and no value. */
function parseEnvironment<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: Environment,
): v.InferOutput<Schema> {
  const entries = Object.entries(environment).filter(([, value]) => value);
  const result = v.safeParse(schema, Object.fromEntries(entries), { abortPipeEarly: true });
  if (!result.success) {
    const lines = ['Invalid settings (see .env.example):', ...result.issues.map(describeIssue)];
    throw new CommandError(lines.join('\n  '));
  }
  return result.output;
}

/** A variable that the process already has takes precedence over the one in `.env`. */
export function loadEnvironment(): Environment {
  if (existsSync(ENVIRONMENT_FILE_PATH)) {
    process.loadEnvFile(ENVIRONMENT_FILE_PATH);
  }
  return process.env;
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function parseServerSettings(environment: Environment): ServerSettings {
  const values = parseEnvironment(serverSchema, environment);
  const { SMS_DLT_ENTITY_ID: entityId, SMS_DLT_TEMPLATE_ID: templateId } = values;
  const { AD_BANNER_TITLE: title, AD_BANNER_TEXT: text, AD_BANNER_URL: linkUrl } = values;
  return {
    databaseUrl: values.DATABASE_URL,
    jwtSecret: values.JWT_SECRET,
    address: { host: values.HOST, port: values.PORT },
    trustedProxies: values.TRUSTED_PROXIES,
    kannel: {
      url: values.SMS_GATEWAY_URL,
      username: values.SMS_GATEWAY_USERNAME,
      password: values.SMS_GATEWAY_PASSWORD,
      senderId: values.SMS_SENDER_ID,
      dltIds: entityId && templateId ? { entityId, templateId } : null,
    },
    adBanner: title ? { title, text, linkUrl } : null,
  };
}
