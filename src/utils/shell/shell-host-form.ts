import * as v from 'valibot';
import { DEFAULT_SSH_PORT } from '../../constants';
import type { SavedShellHost, ShellHostPrefill } from '../../types';
import {
  normalizeTypedText,
  parseHostInput,
  parsePortNumber,
} from '../host-input';
import { parseSshDestination } from './ssh-destination';

const valuesSchema = v.object({
  address: v.string(),
  port: v.string(),
  username: v.string(),
  label: v.string(),
  meshAddress: v.string(),
  /** Empty for none. */
  jumpHostId: v.string(),
  /** Whether a changed address leads to the machine whose key is trusted. */
  machine: v.nullable(v.picklist(['same', 'other'])),
  authType: v.picklist(['password', 'key']),
  password: v.string(),
  keySource: v.picklist(['saved', 'generated', 'pasted']),
  privateKey: v.string(),
  passphrase: v.string(),
});

export type ShellHostFormValues = v.InferOutput<typeof valuesSchema>;

type FormError =
  | Extract<ReturnType<typeof parseSshDestination>, string>
  | 'usernameMissing'
  | 'meshPortDiffers'
  | 'machineMissing'
  | 'passwordMissing'
  | 'privateKeyMissing'
  | 'savedKeyMissing';

interface FormContext {
  savedHost: SavedShellHost | undefined;
  /** The keychain has lost the secret of `savedHost`. */
  isSecretMissing: boolean;
}

/** A user name or port in the address field wins over its own field. Invalid parts are empty. */
function readEndpoint(values: ShellHostFormValues) {
  const destination = parseSshDestination(values.address);
  const parts = typeof destination === 'string' ? undefined : destination;
  const portText = normalizeTypedText(values.port) || String(DEFAULT_SSH_PORT);
  return {
    address: parts?.host ?? '',
    port: parts?.port ?? parsePortNumber(portText) ?? 0,
    username: parts?.username ?? normalizeTypedText(values.username),
    jumpHostId: values.jumpHostId || null,
  };
}

/** Whether `values` may lead to another machine than the one whose key is trusted. */
export function isTrustedEndpointChanged(
  values: ShellHostFormValues,
  savedHost: SavedShellHost | undefined,
): boolean {
  const { address, port, jumpHostId } = readEndpoint(values);
  return (
    savedHost !== undefined &&
    savedHost.trustedHostKey !== null &&
    (address !== savedHost.address ||
      port !== savedHost.port ||
      jumpHostId !== savedHost.jumpHostId)
  );
}

function findMeshError(text: string, port: number): FormError | false {
  const mesh = parseHostInput(text);
  if (typeof mesh === 'string') {
    return mesh !== 'empty' && mesh;
  }
  return mesh.port !== null && mesh.port !== port && 'meshPortDiffers';
}

function listFieldErrors(
  values: ShellHostFormValues,
  { savedHost, isSecretMissing }: FormContext,
): [keyof ShellHostFormValues, FormError | false][] {
  const destination = parseSshDestination(values.address);
  const { port, username } = readEndpoint(values);
  const needsSecret =
    isSecretMissing || savedHost?.authType !== values.authType;
  const secretSource =
    values.authType === 'key' ? values.keySource : 'password';
  const needsMachine = isTrustedEndpointChanged(values, savedHost);
  const needsPassword = secretSource === 'password' && needsSecret;
  const lacksPastedKey = secretSource === 'pasted' && !values.privateKey.trim();
  return [
    ['address', typeof destination === 'string' && destination],
    ['username', username === '' && 'usernameMissing'],
    ['port', port === 0 && 'invalidPort'],
    ['meshAddress', findMeshError(values.meshAddress, port)],
    ['machine', needsMachine && !values.machine && 'machineMissing'],
    ['password', needsPassword && !values.password && 'passwordMissing'],
    ['keySource', secretSource === 'saved' && needsSecret && 'savedKeyMissing'],
    ['privateKey', lacksPastedKey && 'privateKeyMissing'],
  ];
}

export function createShellHostSchema(
  context: FormContext,
  describeError: (error: FormError) => string,
) {
  return v.pipe(
    valuesSchema,
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) {
        return;
      }
      const input = dataset.value;
      for (const [key, error] of listFieldErrors(input, context)) {
        if (error) {
          const value = input[key];
          addIssue({
            message: describeError(error),
            path: [{ type: 'object', origin: 'value', input, key, value }],
          });
        }
      }
    }),
  );
}

/** The host that valid `values` describe, without its id and secret. */
export function getShellHostFields(
  values: ShellHostFormValues,
  savedHost: SavedShellHost | undefined,
): Omit<SavedShellHost, 'id' | 'authType' | 'secretRef'> {
  const endpoint = readEndpoint(values);
  const mesh = parseHostInput(values.meshAddress);
  const isOtherMachine =
    isTrustedEndpointChanged(values, savedHost) && values.machine === 'other';
  return {
    ...endpoint,
    label: values.label.trim() || endpoint.address,
    meshAddress: typeof mesh === 'string' ? null : mesh.host,
    trustedHostKey: isOtherMachine ? null : (savedHost?.trustedHostKey ?? null),
  };
}

export function getShellHostFormDefaults(
  savedHost?: SavedShellHost,
  prefill?: ShellHostPrefill,
): ShellHostFormValues {
  const source = savedHost ?? prefill;
  return {
    address: source?.address ?? '',
    port: String(source?.port ?? DEFAULT_SSH_PORT),
    username: savedHost?.username ?? '',
    label: source?.label ?? '',
    meshAddress: source?.meshAddress ?? '',
    jumpHostId: savedHost?.jumpHostId ?? '',
    machine: null,
    authType: savedHost?.authType ?? 'password',
    password: '',
    keySource: savedHost?.authType === 'key' ? 'saved' : 'generated',
    privateKey: '',
    passphrase: '',
  };
}
