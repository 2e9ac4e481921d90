import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import Radar from 'lucide-react-native/icons/radar';
import Wifi from 'lucide-react-native/icons/wifi';

export const SCAN_ICONS = {
  network: Wifi,
  discovery: Radar,
  ports: EthernetPort,
};
