import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import type { HostActionProgress } from '../../hooks';
import type {
  HostAction,
  HostActionOutcome,
  SavedShellHost,
} from '../../types';
import { describeHelperProblem } from './HelperCard';
import { getActionSubject } from './HostActionDialog';

/** None is green: an accepted command does not show that anything came back up. */
const OUTCOME_APPEARANCES = {
  accepted: { tone: 'info', icon: Info },
  unknown: { tone: 'warning', icon: CircleAlert },
  failed: { tone: 'down', icon: CircleAlert },
  refused: { tone: 'down', icon: CircleAlert },
} as const;

function describeOutcome(
  t: TFunction,
  action: HostAction,
  outcome: HostActionOutcome,
): string {
  if (outcome.status === 'refused') {
    return t(`helper.refusal.${outcome.refusal}`);
  }
  if (outcome.status === 'failed') {
    const { explanation, quote } = describeHelperProblem(t, outcome.problem);
    return `${explanation}\n${quote}`.trim();
  }
  return t(`helper.${action.kind}.${outcome.status}Advice`);
}

interface HostActionBannerProps extends HostActionProgress {
  host: SavedShellHost;
  onDismiss: () => void;
}

export function HostActionBanner({
  host,
  action,
  outcome,
  onDismiss,
}: HostActionBannerProps) {
  const { t } = useTranslation();
  const title = t(`helper.${action.kind}.${outcome?.status ?? 'running'}`, {
    name: getActionSubject(host, action),
  });
  return outcome ? (
    <Banner
      {...OUTCOME_APPEARANCES[outcome.status]}
      title={title}
      message={describeOutcome(t, action, outcome)}
      action={{ label: t('helper.dismiss'), onPress: onDismiss }}
    />
  ) : (
    <Banner tone="info" icon={Hourglass} title={title} />
  );
}
