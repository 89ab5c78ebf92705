import fastifyCompress from '@fastify/compress';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';

import {
  backupFileSchema,
  backupPartSchema,
  formatEntityTag,
  MAX_BACKUP_BODY_BYTE_COUNT,
  missingPartsRequestSchema,
  type MissingPartsResponse,
  partIdSchema,
  type RevisionsResponse,
} from '../../src/api/contract';
import { idSchema } from '../../src/domain/schemas';
import { runWithAccountLock } from '../account/accounts';
import { requirePhoneCheck, requirePremium, requireSession } from '../auth/authentication';
import { RequestError } from '../http/errors';
import { validateRequest } from '../http/validation';
import { getGzippedPart, reserveParts, savePart } from './parts';
import { getRevision, listRevisions, saveRevision, type StoredRevision } from './revisions';

const partParamsSchema = v.object({ partId: partIdSchema });
const revisionParamsSchema = v.object({ revisionId: idSchema });

function readJsonBody(request: FastifyRequest): { jsonBytes: Buffer; value: unknown } {
  const jsonBytes = validateRequest(v.instance(Buffer), request.body);
  try {
    return { jsonBytes, value: JSON.parse(jsonBytes.toString()) };
  } catch {
    throw new RequestError('invalidRequest', 'body is not valid JSON');
  }
}

function sendRevision(reply: FastifyReply, revision: StoredRevision): FastifyReply {
  const { revisionId, lastCloudBackupAt, jsonText } = revision;
  return reply
    .header('ETag', formatEntityTag(revisionId))
    .type('application/json')
    .send(
      `{"revisionId":"${revisionId}","lastCloudBackupAt":"${lastCloudBackupAt}","backup":${jsonText}}`,
    );
}

function registerRevisionRoutes(server: FastifyInstance): void {
  const { context } = server;

  server.put('/backup', async (request, reply) => {
    const { jsonBytes, value } = readJsonBody(request);
    const response = await saveRevision(context, request.session.accountId, {
      backupFile: validateRequest(backupFileSchema, value),
      jsonBytes,
      expectedEntityTag: request.headers['if-match'],
    });
    return reply.header('ETag', formatEntityTag(response.revisionId)).send(response);
  });

  server.get('/backup', async ({ session }, reply) =>
    sendRevision(reply, await getRevision(context, session.accountId)),
  );

  server.get('/backup/revisions', async ({ session }): Promise<RevisionsResponse> => {
    return { revisions: await listRevisions(context, session.accountId) };
  });

  server.get('/backup/revisions/:revisionId', async ({ params, session }, reply) => {
    const { revisionId } = validateRequest(revisionParamsSchema, params);
    return sendRevision(reply, await getRevision(context, session.accountId, revisionId));
  });
}

function registerPartRoutes(server: FastifyInstance): void {
  const { context } = server;

  server.post('/backup/parts/missing', async (request): Promise<MissingPartsResponse> => {
    const { partIds } = validateRequest(missingPartsRequestSchema, readJsonBody(request).value);
    const { accountId } = request.session;
    return runWithAccountLock(context.database, accountId, database =>
      reserveParts({ ...context, database }, accountId, partIds),
    );
  });

  server.put('/backup/parts/:partId', async (request, reply) => {
    const { partId } = validateRequest(partParamsSchema, request.params);
    const { jsonBytes, value } = readJsonBody(request);
    validateRequest(backupPartSchema, value);
    await savePart(context, { accountId: request.session.accountId, partId }, jsonBytes);
    return reply.code(204).send();
  });

  server.get('/backup/parts/:partId', async ({ params, session }, reply) => {
    const { partId } = validateRequest(partParamsSchema, params);
    const gzippedJson = await getGzippedPart(context, { accountId: session.accountId, partId });
    return reply.type('application/json').send(gzippedJson);
  });
}

export async function registerBackupRoutes(server: FastifyInstance): Promise<void> {
  server.addHook('onRequest', requireSession);
  server.addHook('onRequest', requirePremium);
  server.addHook('onRequest', requirePhoneCheck);
  await server.register(fastifyCompress, {
    encodings: ['gzip', 'identity'],
    requestEncodings: ['gzip', 'identity'],
    // A part is sent as it is stored, and decompressed only for a client that does not accept gzip.
    inflateIfDeflated: true,
    // Below the threshold, a stored part would be sent without its `Content-Encoding` header.
    threshold: 0,
  });

  // Bodies are stored as they are received: JSON.stringify overflows the stack on deep nesting.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer', bodyLimit: MAX_BACKUP_BODY_BYTE_COUNT },
    (_request, body, done) => done(null, body),
  );

  registerRevisionRoutes(server);
  registerPartRoutes(server);
}
