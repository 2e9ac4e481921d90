import type { InterfaceAddress, NetworkSnapshot } from '../../types';

// What Android reports in place of a name that the app may not read.
const WITHHELD_WIFI_NAME = '<unknown ssid>';

/** The exact Wi-Fi name, or null when there is none or the system withholds it. */
export function getKnownWifiName({ wifiName }: NetworkSnapshot): string | null {
  return wifiName && wifiName !== WITHHELD_WIFI_NAME ? wifiName : null;
}

/** Wi-Fi and Ethernet only: a carrier's or a tunnel's private address says nothing of location. */
export function listLanInterfaces({
  interfaces,
}: NetworkSnapshot): InterfaceAddress[] {
  return interfaces.filter(
    ({ transport }) => transport === 'wifi' || transport === 'ethernet',
  );
}
