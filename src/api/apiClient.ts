import * as v from 'valibot';

import type { AppPlatform } from '../platform/platform';
import { ApiError, type ApiErrorCode } from './apiError';
import { errorResponseSchema } from './contract';

const REQUEST_TIMEOUT_MS = 15_000;

// For a response without the contract's error body, such as a proxy's.
const STATUS_ERROR_CODES: Record<number, ApiErrorCode | undefined> = {
  401: 'unauthorized',
  403: 'forbidden',
};

export type ApiPlatform = Pick<AppPlatform, 'apiUrl' | 'clock' | 'fetch'>;

export type ApiRequest<Data> = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  token?: string;
  /** With `Content-Encoding: gzip`, the platform compresses the body. */
  headers?: Record<string, string>;
  /** A string is sent as it is, and must be JSON already. */
  body?: object | string;
  responseSchema: v.GenericSchema<unknown, Data>;
};

export type ApiResponse<Data> = { data: Data; headers: Headers };

type RawResponse = { response: Response; bodyText: string };

/** For a call that answers 204. */
export const emptyResponseSchema = v.null();

function buildRequestInit({ method, token, headers, body }: ApiRequest<unknown>): RequestInit {
  const allHeaders: Record<string, string> = { Accept: 'application/json', ...headers };
  if (token !== undefined) {
    allHeaders.Authorization = `Bearer ${token}`;
  }
  if (body !== undefined) {
    allHeaders['Content-Type'] = 'application/json';
  }
  const bodyText = typeof body === 'object' ? JSON.stringify(body) : body;
  return { method, headers: allHeaders, body: bodyText };
}

async function fetchWithTimeout(
  platform: ApiPlatform,
  request: ApiRequest<unknown>,
): Promise<RawResponse> {
  const controller = new AbortController();
  const init = { ...buildRequestInit(request), signal: controller.signal };
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await platform.fetch(platform.apiUrl + request.path, init);
    return { response, bodyText: await response.text() };
  } catch (error) {
    throw new ApiError('needsInternet', `${request.method} ${request.path}: ${String(error)}`);
  } finally {
    clearTimeout(timeoutId);
  }
}

function parseBody<Data>(schema: v.GenericSchema<unknown, Data>, bodyText: string) {
  return v.safeParse(v.pipe(v.string(), v.parseJson(), schema), bodyText || 'null');
}

function createResponseError(
  platform: ApiPlatform,
  request: ApiRequest<unknown>,
  { response, bodyText }: RawResponse,
): ApiError {
  const body = parseBody(errorResponseSchema, bodyText);
  const code = body.success ? body.output.code : STATUS_ERROR_CODES[response.status];
  const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000;
  return new ApiError(
    code ?? 'serverError',
    `${request.method} ${request.path} returned ${response.status}`,
    retryAfterMs > 0 ? platform.clock.getMonotonicMs() + retryAfterMs : null,
  );
}

/** Sends one call and validates its response. Every failure is an `ApiError`. */
export async function sendApiRequest<Data>(
  platform: ApiPlatform,
  request: ApiRequest<Data>,
): Promise<ApiResponse<Data>> {
  const rawResponse = await fetchWithTimeout(platform, request);
  if (!rawResponse.response.ok) {
    throw createResponseError(platform, request, rawResponse);
  }
  const body = parseBody(request.responseSchema, rawResponse.bodyText);
  if (!body.success) {
    throw new ApiError('serverError', `${request.method} ${request.path}: invalid response body`);
  }
  return { data: body.output, headers: rawResponse.response.headers };
}
