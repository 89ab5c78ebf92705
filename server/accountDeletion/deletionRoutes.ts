import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyFormbody from '@fastify/formbody';
import fastifyHelmet from '@fastify/helmet';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { parsePhoneNumber } from '../../src/domain/inputParsers';
import { normalizeDigits } from '../../src/domain/text';
import { deleteAccount, findAccountByPhone } from '../account/accounts';
import { consumeOtpCode, requestOtpCode } from '../auth/otpCodes';
import { getClientAddress } from '../http/clientAddress';
import { prepareErrorReply } from '../http/errors';
import { validateRequest } from '../http/validation';
import type { ServerContext } from '../serverContext';
import { type PageState, renderDeletionPage } from './deletionPage';
import { isPageErrorCode } from './pageTexts';

const TITLE_FONT_PATH = path.join(__dirname, '../../assets/fonts/Manrope-Bold.ttf');

const querySchema = v.object({ language: v.fallback(v.picklist(['en', 'hi']), 'en') });
/** The first form has only `phone`; the second adds `otpCode`. */
const formSchema = v.object({ phone: v.string(), otpCode: v.optional(v.string()) });

function sendPage(reply: FastifyReply, state: PageState): FastifyReply {
  const { language } = validateRequest(querySchema, reply.request.query);
  return reply.type('text/html; charset=utf-8').send(renderDeletionPage(language, state));
}

async function deleteAccountWithOtpCode(
  context: ServerContext,
  phone: string,
  otpCodeText: string,
): Promise<PageState> {
  const otpCode = normalizeDigits(otpCodeText).replace(/\s/g, '');
  await consumeOtpCode(context, { phone, otpCode });
  const account = await findAccountByPhone(context.database, phone);
  if (!account) {
    return { step: 'result', result: 'noAccount' };
  }
  await deleteAccount(context.database, account.id);
  return { step: 'result', result: 'deleted' };
}

async function handleForm(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
  const { context } = request.server;
  const form = validateRequest(formSchema, request.body);
  const phoneResult = parsePhoneNumber(form.phone);
  if (!phoneResult.success) {
    reply.code(400);
    return sendPage(reply, { step: 'phone', phone: form.phone, errorCode: 'invalidPhone' });
  }
  const phone = phoneResult.value;
  try {
    if (form.otpCode) {
      return sendPage(reply, await deleteAccountWithOtpCode(context, phone, form.otpCode));
    }
    await requestOtpCode(context, phone, getClientAddress(request));
    return sendPage(reply, { step: 'code', phone });
  } catch (error) {
    const { code } = prepareErrorReply(reply, error);
    const errorCode = isPageErrorCode(code) ? code : 'serverError';
    return sendPage(reply, { step: form.otpCode ? 'code' : 'phone', phone, errorCode });
  }
}

/** Google Play requires a way to delete an account without the app. */
export async function registerDeletionRoutes(server: FastifyInstance): Promise<void> {
  await server.register(fastifyHelmet);
  await server.register(fastifyFormbody);
  server.get('/account/delete', (_request, reply) => sendPage(reply, { step: 'phone', phone: '' }));
  server.post('/account/delete', handleForm);

  const titleFont = await readFile(TITLE_FONT_PATH);
  server.get('/account/delete/title.ttf', (_request, reply) =>
    reply.header('Cache-Control', 'public, max-age=86400').type('font/ttf').send(titleFont),
  );
}
