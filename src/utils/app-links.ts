import { URL_SCHEME } from '../constants';
import { appendQuery, parseAppUrl } from './url-encoding';

/** Where a widget, a notification or an outside link leads. A link never runs a command. */
export type AppLink =
  | { action: 'fleet' | 'incidents' | 'messages'; hostId: string | null }
  | { action: 'incident' | 'place'; hostId: string; id: string }
  | { action: 'widgets' | 'vpn' | 'pair' };

export function formatAppLink({ action, ...parameters }: AppLink): string {
  return appendQuery(`${URL_SCHEME}://${action}`, parameters);
}

export function parseAppLink(url: string): AppLink | null {
  const parsed = parseAppUrl(url);
  const hostId = parsed?.query.get('hostId') ?? null;
  const id = parsed?.query.get('id');
  switch (parsed?.action) {
    case 'fleet':
    case 'incidents':
    case 'messages':
      return { action: parsed.action, hostId };
    case 'incident':
    case 'place':
      return hostId && id ? { action: parsed.action, hostId, id } : null;
    case 'widgets':
    case 'vpn':
    case 'pair':
      return { action: parsed.action };
    default:
      return null;
  }
}
