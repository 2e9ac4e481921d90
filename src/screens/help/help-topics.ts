import type { TFunction } from 'i18next';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Power from 'lucide-react-native/icons/power';
import QrCode from 'lucide-react-native/icons/qr-code';
import Radar from 'lucide-react-native/icons/radar';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { matchesSearchQuery, type SearchQuery } from '../../utils';

const TOPICS = [
  { id: 'pairing', icon: QrCode },
  { id: 'verdicts', icon: Activity },
  { id: 'incidents', icon: Siren },
  { id: 'alerts', icon: Bell },
  { id: 'permissions', icon: KeyRound },
  { id: 'power', icon: Power },
  { id: 'mesh', icon: ShieldCheck },
  { id: 'shell', icon: SquareTerminal },
  { id: 'tools', icon: Radar },
  { id: 'widgets', icon: LayoutGrid },
  { id: 'appLock', icon: Lock },
  { id: 'lostPhone', icon: Smartphone },
  { id: 'privacy', icon: EyeOff },
] as const;

export type HelpTopic = ReturnType<typeof findHelpTopics>[number];

/** The topics that contain every word of `query`. Those whose title matches come first. */
export function findHelpTopics(t: TFunction, query: SearchQuery) {
  const topics = TOPICS.map(topic => ({
    ...topic,
    title: t(`help.topic.${topic.id}.title`),
    paragraphs: t(`help.topic.${topic.id}.paragraphs`, { returnObjects: true }),
  })).filter(({ title, paragraphs }) =>
    matchesSearchQuery([title, ...paragraphs].join('\n'), query),
  );
  return [
    ...topics.filter(({ title }) => matchesSearchQuery(title, query)),
    ...topics.filter(({ title }) => !matchesSearchQuery(title, query)),
  ];
}
