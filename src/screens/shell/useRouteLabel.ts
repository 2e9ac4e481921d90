import { useTranslation } from 'react-i18next';
import { useStoreSelector, type ShellSession } from '../../hooks';
import { selectShellHosts } from '../../redux';
import type { SavedShellHost } from '../../types';
import { joinDetails, listJumpHosts } from '../../utils';

/** "Mesh · 100.84.10.21", "Direct · through gateway", or the state without a connection. */
export function useRouteLabel(
  host: SavedShellHost,
  { connection, failure }: ShellSession,
): string {
  const { t } = useTranslation();
  const jumpHosts = listJumpHosts(useStoreSelector(selectShellHosts), host);
  if (!connection) {
    return failure ? t('shell.notConnected') : t('shell.connecting');
  }
  const address = connection.route === 'mesh' ? host.meshAddress : host.address;
  const name = jumpHosts.map(({ label }) => label).join(', ');
  return joinDetails(
    t(`shell.route.${connection.route}`),
    name ? t('shell.throughHost', { name }) : address,
  );
}
