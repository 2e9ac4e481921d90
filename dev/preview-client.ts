import {
  API_PATH,
  type PreviewActions,
  type PreviewSession,
  type PreviewStatus,
} from './preview-api';

async function fetchJson<Body>(
  path: string,
  init?: RequestInit,
): Promise<Body> {
  const response = await fetch(API_PATH + path, init);
  if (!response.ok) {
    throw new Error(
      `${path} answered ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

export async function createPreviewClient() {
  const session = await fetchJson<PreviewSession>('/session');
  const headers = { Authorization: `Bearer ${session.token}` };
  return {
    session,
    fetchStatus: () => fetchJson<PreviewStatus>('/status', { headers }),
    runAction<Name extends keyof PreviewActions>(
      name: Name,
      ...args: Parameters<PreviewActions[Name]>
    ) {
      return fetchJson<PreviewStatus>(`/actions/${name}`, {
        method: 'POST',
        headers,
        body: JSON.stringify(args),
      });
    },
  };
}

export type PreviewClient = Awaited<ReturnType<typeof createPreviewClient>>;
