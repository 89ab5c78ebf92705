import type { FastifyInstance } from 'fastify';

import { findOrCreateAccount, updateAccount } from '../../server/account/accounts';
import { hashPassword } from '../../server/auth/passwords';
import { buildServer } from '../../server/buildServer';
import { connectToDatabase, type Database } from '../../server/database/connection';
import { migrateDatabase } from '../../server/database/migrations';
import { addDuration, systemClock } from '../../server/time';
import type { AdBannerContent } from '../../src/api/contract';
import { TEST_LOGINS } from '../testLogins';
import { createFakeReceiptVerifier, FAKE_PREMIUM_DURATION_MS } from './fakeReceiptVerifier';
import { createSmsOutbox } from './smsOutbox';

const DEV_JWT_SECRET = 'development-secret-that-protects-nothing';
const SAMPLE_AD_BANNER: AdBannerContent = {
  title: 'Gokul cattle feed',
  text: '50 kg bags, delivered to your dairy',
  linkUrl: 'https://example.com/cattle-feed',
};

async function seedTestLogins(database: Database): Promise<void> {
  for (const { phone, password, isPremium } of TEST_LOGINS) {
    await updateAccount(database, await findOrCreateAccount(database, phone), {
      passwordHash: await hashPassword(password),
      premiumExpiresAt: isPremium ? addDuration(new Date(), FAKE_PREMIUM_DURATION_MS) : null,
    });
  }
}

/** The real server with an SMS outbox, a fake receipt verifier and the test logins. */
export async function buildDevServer(databaseUrl: string): Promise<FastifyInstance> {
  const database = await connectToDatabase(databaseUrl);
  await migrateDatabase(database);
  await seedTestLogins(database);

  const smsOutbox = createSmsOutbox(({ phone, text }) => console.log(`SMS to ${phone}: ${text}`));
  const context = {
    database,
    clock: systemClock,
    jwtSecret: DEV_JWT_SECRET,
    smsGateway: smsOutbox,
    receiptVerifier: createFakeReceiptVerifier(systemClock),
    adBanner: SAMPLE_AD_BANNER,
  };
  const server = buildServer(context, { log: { level: 'warn' } });

  server.get<{ Querystring: { phone?: string } }>('/dev/sms/latest', async (request, reply) => {
    return smsOutbox.findLatestMessage(request.query.phone) ?? reply.code(204).send();
  });
  return server;
}
