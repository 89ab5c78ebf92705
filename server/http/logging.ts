import type { FastifyInstance, FastifyServerOptions } from 'fastify';

export type LogOptions = {
  level: 'info' | 'warn';
  /** Standard output by default. */
  stream?: { write(line: string): void };
};

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: string;
  cause?: SerializedError;
};

// The default serializer logs every property, and a PostgreSQL error's `detail` quotes the row.
function serializeError(error: NodeJS.ErrnoException): SerializedError {
  return {
    type: error.name,
    message: error.message,
    stack: error.stack ?? '',
    code: error.code,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return { ...options, serializers: { err: serializeError } };
}

/** Logs the route pattern instead of the URL, so that no text from the client reaches the log. */
export function registerRequestLog(server: FastifyInstance): void {
  server.addHook('onResponse', async (request, reply) => {
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    request.log.info(fields, 'Request completed');
  });
}
