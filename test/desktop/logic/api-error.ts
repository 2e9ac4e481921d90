import * as v from 'valibot';
import type { DesktopReply } from '../wire-types';

const STATUS_BY_CODE = {
  badRequest: 400,
  badSignature: 401,
  clockSkew: 401,
  codeNotAccepted: 401,
  unknownDevice: 401,
  licenceInactive: 402,
  forbidden: 403,
  notFound: 404,
  unknownCommand: 404,
  conflict: 409,
} as const;

export class ApiError extends Error {
  constructor(readonly code: keyof typeof STATUS_BY_CODE) {
    super(code);
  }
}

/** Rethrows anything but an `ApiError`, so that a defect in the stand-in is not hidden. */
export function toErrorReply(error: unknown): DesktopReply {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  return {
    status: STATUS_BY_CODE[error.code],
    body: JSON.stringify({ error: error.code }),
  };
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new ApiError('notFound');
  }
  return value;
}

export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (!result.success) {
    throw new ApiError('badRequest');
  }
  return result.output;
}

const JSON_TEXT_SCHEMA = v.pipe(v.string(), v.parseJson());

export function parseJsonBody<Schema extends v.GenericSchema>(
  schema: Schema,
  body: string | undefined,
): v.InferOutput<Schema> {
  return parseInput(schema, parseInput(JSON_TEXT_SCHEMA, body));
}
