import type { SavedShellHost } from '../../src/types';

/** A host whose id and label are both `name`. Its address is that of the demo's studio-nas. */
export function buildShellHost(
  name: string,
  fields: Partial<SavedShellHost> = {},
): SavedShellHost {
  return {
    id: name,
    label: name,
    address: '192.168.10.21',
    port: 22,
    username: 'admin',
    authType: 'password',
    secretRef: `shell.${name}`,
    meshAddress: null,
    jumpHostId: null,
    trustedHostKey: null,
    ...fields,
  };
}
