import { createReadStream } from 'node:fs';
import { type IncomingMessage, request as createRequest, type ServerResponse } from 'node:http';
import path from 'node:path';

import Fastify, { type FastifyInstance } from 'fastify';
import { createConnectMiddleware, loadConfig } from 'metro';
import * as v from 'valibot';

import { ledgerDateSchema } from '../../../src/domain/schemas';
import { DEV_API_PORT, PREVIEW_PORT } from '../../ports';
import { SAMPLE_NAMES } from '../../samples/sampleContext';
import { buildSampleDatabase } from '../../samples/sampleDatabase';
import { BUNDLE_URL, FONT_PATHS, PAGE_HTML } from './pages';
import { printPdf } from './pdfPrinter';

const API_PREFIX = '/api';
const MAX_HTML_BYTE_COUNT = 64 * 1024 * 1024;

const sampleParamsSchema = v.object({
  sampleName: v.picklist(SAMPLE_NAMES),
  today: ledgerDateSchema,
});

function registerStaticRoutes(server: FastifyInstance): void {
  function registerFile(url: string, filePath: string, mimeType: string): void {
    server.get(url, (_request, reply) => reply.type(mimeType).send(createReadStream(filePath)));
  }

  for (const url of ['/', '/app', '/controls']) {
    server.get(url, (_request, reply) => reply.type('text/html').send(PAGE_HTML));
  }
  registerFile('/preview.css', path.join(__dirname, '../browser/preview.css'), 'text/css');
  registerFile('/logo.svg', path.join(__dirname, '../../../assets/logo.svg'), 'image/svg+xml');
  registerFile(
    '/sqlite.wasm',
    require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
    'application/wasm',
  );
  for (const fontPath of FONT_PATHS) {
    registerFile(`/fonts/${path.basename(fontPath)}`, fontPath, 'font/ttf');
  }
}

function registerStandInRoutes(server: FastifyInstance): void {
  const sampleCache = new Map<string, Promise<Buffer>>();
  server.get('/samples/:sampleName/:today', request => {
    const { sampleName, today } = v.parse(sampleParamsSchema, request.params);
    const sample = sampleCache.get(request.url) ?? buildSampleDatabase(sampleName, today);
    sampleCache.set(request.url, sample);
    return sample;
  });
  server.post<{ Body: { html: string } }>('/pdf', { bodyLimit: MAX_HTML_BYTE_COUNT }, request =>
    printPdf(request.body.html),
  );
}

/** Keeps the API on the page's origin. An unreachable API fails as a lost connection does. */
function forwardApiRequest(request: IncomingMessage, response: ServerResponse): void {
  const { method, headers, url = '' } = request;
  const target = { host: '127.0.0.1', port: DEV_API_PORT, path: url.slice(API_PREFIX.length) };
  const apiRequest = createRequest({ ...target, method, headers }, apiResponse => {
    response.writeHead(apiResponse.statusCode ?? 502, apiResponse.headers);
    apiResponse.pipe(response);
  });
  apiRequest.on('error', () => response.destroy());
  request.pipe(apiRequest);
}

async function main(): Promise<void> {
  const metroConfig = await loadConfig({ config: path.join(__dirname, '../metro.config.js') });
  const metro = await createConnectMiddleware(metroConfig);
  const server = Fastify();

  server.addHook('onRequest', (request, reply, continueRequest) => {
    if (request.url.startsWith(`${API_PREFIX}/`)) {
      forwardApiRequest(request.raw, reply.hijack().raw);
    } else if (request.is404) {
      metro.middleware(request.raw, reply.raw, () => continueRequest());
    } else {
      continueRequest();
    }
  });
  registerStaticRoutes(server);
  registerStandInRoutes(server);

  const address = await server.listen({ host: '127.0.0.1', port: PREVIEW_PORT });
  console.log(`Preview: ${address}`);
  // Builds the bundle before the first page asks for it.
  createRequest(address + BUNDLE_URL, response => response.resume()).end();
}

main();
