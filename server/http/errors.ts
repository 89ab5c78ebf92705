import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUSES, type ErrorResponse, type ServerErrorCode } from '../../src/api/contract';

/** A failure that is sent to the client. `message` must not contain a code, token or password. */
export class RequestError extends Error {
  readonly code: ServerErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(
    code: ServerErrorCode,
    message: string,
    options: { retryAfterSeconds?: number; cause?: unknown } = {},
  ) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  const { statusCode = 500, code } = error as FastifyError;
  if (statusCode === 413) {
    return new RequestError('bodyTooLarge', 'The request body exceeds the limit of this route');
  }
  if (statusCode < 500) {
    return new RequestError('invalidRequest', `The request is malformed (${code})`);
  }
  return new RequestError('serverError', 'Internal server error', { cause: error });
}

/** Sets the status and headers of `reply` for `error`, and logs a failure of the server itself. */
export function prepareErrorReply(reply: FastifyReply, error: unknown): RequestError {
  const requestError = toRequestError(error);
  reply.code(ERROR_STATUSES[requestError.code]);
  if (requestError.retryAfterSeconds !== undefined) {
    reply.header('Retry-After', requestError.retryAfterSeconds);
  }
  if (reply.statusCode >= 500) {
    reply.log.error({ err: requestError.cause }, requestError.message);
  }
  return requestError;
}

export function sendError(error: unknown, _request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = prepareErrorReply(reply, error);
  reply.send({ code, message } satisfies ErrorResponse);
}
