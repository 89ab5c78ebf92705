import * as v from 'valibot';

import { RequestError } from './errors';

/** Returns `input` without unknown keys, or throws `invalidRequest` with the first failing field. */
export function validateRequest<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) {
    return result.output;
  }
  // Valibot's own message quotes the received value, which may be a code or a password.
  const [issue] = result.issues;
  const fieldName = v.getDotPath(issue) ?? 'body';
  const reason = issue.input === undefined ? 'is missing' : `fails the ${issue.type} check`;
  throw new RequestError('invalidRequest', `${fieldName} ${reason}`);
}
