import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StaleContent, Tile, TileGrid } from '../../components';
import { useOnSiteSummary, useStoreSelector } from '../../hooks';
import {
  selectAnswerState,
  selectConversation,
  selectHasPermission,
  selectPowerSummary,
  selectSiteMatches,
  selectWaitingItemCount,
} from '../../redux';

const POWER_TONES = {
  onBattery: 'down',
  off: 'warning',
  unknown: 'unknown',
  on: 'ok',
  none: 'unknown',
} as const;

function useAssistantSummary(hostId: string): string {
  const { t } = useTranslation();
  const isPermitted = useStoreSelector(state =>
    selectHasPermission(state, hostId, 'ai'),
  );
  const answerState = useStoreSelector(state =>
    selectAnswerState(state, hostId),
  );
  const pendingStepCount = useStoreSelector(
    state =>
      selectConversation(state, hostId).filter(
        message => message.approvalState === 'pending',
      ).length,
  );
  if (!isPermitted) {
    return t('assistant.tile.notPermitted');
  }
  if (pendingStepCount > 0) {
    return t('assistant.tile.steps', { count: pendingStepCount });
  }
  return answerState === 'awaited' || answerState === 'growing'
    ? t('assistant.tile.answering')
    : t('assistant.tile.idle');
}

export function OperationsTiles({ hostId }: { hostId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waitingCount = useStoreSelector(state =>
    selectWaitingItemCount(state, hostId),
  );
  const power = useStoreSelector(state => selectPowerSummary(state, hostId));
  const isAtSite = useStoreSelector(
    state => selectSiteMatches(state).length > 0,
  );
  const onSiteSummary = useOnSiteSummary();
  const assistantSummary = useAssistantSummary(hostId);

  return (
    <TileGrid>
      <Tile
        icon={waitingCount > 0 ? TriangleAlert : Check}
        tone={waitingCount > 0 ? 'warning' : 'ok'}
        label={t('operations.attention.title')}
        caption={
          waitingCount > 0
            ? t('operations.attention.waiting', { count: waitingCount })
            : t('operations.attention.noneWaiting')
        }
        onPress={() => navigation.navigate('NeedsAttention', { hostId })}
      />
      <Tile
        icon={PlugZap}
        tone={POWER_TONES[power.condition]}
        label={t('operations.power.title')}
        caption={t(`operations.power.summary.${power.condition}`, {
          count: power.count,
        })}
        onPress={() => navigation.navigate('Power', { hostId })}
      />
      {/* On Site works from the phone, so it is current while the desktop is not. */}
      <StaleContent isStale={false}>
        <Tile
          icon={MapPin}
          tone={isAtSite ? 'ok' : 'unknown'}
          label={t('onSite.title')}
          caption={onSiteSummary}
          onPress={() => navigation.navigate('OnSite')}
        />
      </StaleContent>
      <Tile
        icon={Sparkles}
        tone="info"
        label={t('assistant.title')}
        caption={assistantSummary}
        onPress={() => navigation.navigate('Assistant', { hostId })}
      />
    </TileGrid>
  );
}
