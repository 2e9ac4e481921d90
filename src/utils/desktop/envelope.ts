import * as v from 'valibot';
import { MAX_LIST_ROWS, MAX_REPLY_BYTES } from '../../constants';
import type { Envelope, Failure } from '../../types';
import { DesktopError } from './desktop-error';
import { isoTimeSchema, nameSchema } from './field-schemas';

export interface HttpReply {
  status: number;
  body: string;
}

// `v.array` would copy and visit every row; the merge validates rows against those it holds.
const rowListSchema = v.optional(v.custom<unknown[]>(Array.isArray));
const idListSchema = v.optional(v.array(v.string()));

const envelopeSchema: v.GenericSchema<unknown, Envelope> = v.object({
  licenceActive: v.boolean(),
  permissions: v.array(nameSchema),
  revision: v.pipe(v.number(), v.safeInteger()),
  epoch: nameSchema,
  partial: v.nullish(v.boolean(), false),
  removed: v.nullish(
    v.object({
      nodes: idListSchema,
      places: idListSchema,
      incidents: idListSchema,
      attention: idListSchema,
      power: idListSchema,
      aiMessages: idListSchema,
      messages: idListSchema,
    }),
    {},
  ),
  more: v.nullish(v.boolean(), false),
  checkedAt: v.nullish(isoTimeSchema, null),
  provider: v.nullish(nameSchema, null),
  host: v.optional(v.unknown()),
  nodes: rowListSchema,
  places: rowListSchema,
  incidents: rowListSchema,
  attention: rowListSchema,
  power: rowListSchema,
  aiMessages: rowListSchema,
  messages: rowListSchema,
  checks: rowListSchema,
  timeline: rowListSchema,
});

const envelopeTextSchema = v.pipe(v.string(), v.parseJson(), envelopeSchema);
const errorTextSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ error: v.string() }),
);

const FAILURE_BY_STATUS_AND_CODE: Partial<Record<string, Failure>> = {
  '401 codeNotAccepted': 'codeNotAccepted',
  '401 clockSkew': 'clockSkew',
  '401 unknownDevice': 'revoked',
  '402 licenceInactive': 'licenceInactive',
  '404 unknownCommand': 'unknownCommand',
};

const FAILURE_BY_STATUS: Partial<Record<number, Failure>> = {
  400: 'requestRejected',
  401: 'requestRejected',
  403: 'forbidden',
  404: 'notFound',
  409: 'conflict',
};

/** Throws `DesktopError` for text that is not an envelope or exceeds a limit. */
export function parseEnvelope(text: string): Envelope {
  if (text.length > MAX_REPLY_BYTES) {
    throw new DesktopError('replyTooLarge');
  }
  const result = v.safeParse(envelopeTextSchema, text, { abortEarly: true });
  if (!result.success) {
    throw new DesktopError('invalidReply');
  }
  if (
    Object.values(result.output).some(
      list => Array.isArray(list) && list.length > MAX_LIST_ROWS,
    )
  ) {
    throw new DesktopError('replyTooLarge');
  }
  return result.output;
}

/** The failure that a reply with a status other than 200 stands for. */
export function getReplyFailure({ status, body }: HttpReply): Failure {
  const result = v.safeParse(errorTextSchema, body);
  const code = result.success ? result.output.error : '';
  return (
    FAILURE_BY_STATUS_AND_CODE[`${status} ${code}`] ??
    FAILURE_BY_STATUS[status] ??
    (status >= 500 ? 'serverError' : 'invalidReply')
  );
}

/** Throws `DesktopError` for anything but a 200 reply that holds an envelope. */
export function parseReply(reply: HttpReply): Envelope {
  if (reply.status !== 200) {
    throw new DesktopError(getReplyFailure(reply));
  }
  return parseEnvelope(reply.body);
}
