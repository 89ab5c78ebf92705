import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** Recorded from `/cgi-bin/sendsms` of Kannel 1.4.5. */
export const KANNEL_RESPONSES = {
  accepted: { statusCode: 202, text: '0: Accepted for delivery' },
  queued: { statusCode: 202, text: '3: Queued for later delivery' },
  wrongPassword: { statusCode: 403, text: 'Authorization failed for sendsms' },
};

/** An HTTP server on loopback that records each request and answers with `getResponse()`. */
export async function startKannelStandIn(getResponse = async () => KANNEL_RESPONSES.accepted) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await readText(request) });
    const { statusCode, text } = await getResponse();
    response.writeHead(statusCode, { 'Content-Type': 'text/html' }).end(text);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}/cgi-bin/sendsms`,
    requests,
    stopServer() {
      server.closeAllConnections();
      return new Promise(resolve => server.close(resolve));
    },
  };
}
