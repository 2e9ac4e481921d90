import * as v from 'valibot';
import type { TerminalPageMessage, TerminalPageRequests } from '../../types';

export type PageRequestName = keyof TerminalPageRequests;
export type PageResult<Name extends PageRequestName> = Awaited<
  ReturnType<TerminalPageRequests[Name]>
>;

const failureKindSchema = v.picklist([
  'unreachable',
  'notSsh',
  'noSharedAlgorithm',
  'authenticationFailed',
  'forwardingRefused',
  'requestRefused',
  'protocolError',
  'timeout',
  'dropped',
  'exited',
]);

const keyImportFailureSchema = v.picklist([
  'notAKey',
  'publicKey',
  'multipleKeys',
  'tooLarge',
  'truncated',
  'corrupt',
  'passphraseMissing',
  'passphraseWrong',
  'puttyFormat',
  'sshComFormat',
  'unsupportedCipher',
  'unsupportedKeyType',
  'tooManyRounds',
]);

const keyBlobSchema = v.pipe(v.string(), v.base64());

const loginStepSchema = v.variant('status', [
  v.object({ status: v.literal('authenticated') }),
  v.object({
    status: v.literal('challenged'),
    isSecretAccepted: v.boolean(),
    challenge: v.object({
      name: v.string(),
      instruction: v.string(),
      prompts: v.array(v.object({ text: v.string(), isSecret: v.boolean() })),
    }),
  }),
]);

export const pageMessageSchema: v.GenericSchema<string, TerminalPageMessage> =
  v.pipe(
    v.string(),
    v.parseJson(),
    v.variant('type', [
      v.object({
        type: v.literal('socketWrite'),
        sessionId: v.number(),
        base64Data: v.string(),
      }),
      v.object({
        type: v.literal('sessionClosed'),
        sessionId: v.number(),
        kind: failureKindSchema,
      }),
      v.object({
        type: v.literal('result'),
        requestId: v.number(),
        result: v.optional(v.unknown()),
      }),
      v.object({
        type: v.literal('failure'),
        requestId: v.number(),
        kind: failureKindSchema,
      }),
      v.object({
        type: v.literal('selectionChanged'),
        hasSelection: v.boolean(),
      }),
      v.object({ type: v.literal('tap') }),
      v.object({ type: v.literal('ready') }),
    ]),
  );

export const pageResultSchemas: {
  [Name in PageRequestName]: v.GenericSchema<unknown, PageResult<Name>>;
} = {
  createTunnelSession: v.void(),
  exchangeKeys: keyBlobSchema,
  startLogin: loginStepSchema,
  continueLogin: loginStepSchema,
  openShell: v.void(),
  execCommand: v.object({
    stdout: v.string(),
    stderr: v.string(),
    exitStatus: v.nullable(v.number()),
    isTruncated: v.boolean(),
  }),
  importKey: v.union([
    v.object({ privateKey: v.string(), publicKeyBlob: keyBlobSchema }),
    v.object({ failure: keyImportFailureSchema }),
  ]),
  readText: v.string(),
};
