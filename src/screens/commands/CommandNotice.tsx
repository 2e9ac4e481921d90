import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import {
  commandNoticeDismissed,
  selectCommandRecords,
  selectIsAcknowledgementObsolete,
} from '../../redux';
import type { CommandOutcome } from '../../types';
import { describeCommand } from './command-wording';

const TONES = {
  done: 'info',
  unknown: 'warning',
  notSent: 'down',
  refused: 'down',
} as const;

function describeOutcome(t: TFunction, outcome: CommandOutcome) {
  switch (outcome.status) {
    case 'done':
      return { title: t('commands.notice.done'), reason: null };
    case 'unknown':
      return {
        title: t('commands.notice.unknown'),
        reason: t('commands.notice.unknownAdvice'),
      };
    case 'notSent':
      return {
        title: t('commands.notice.notSent'),
        reason: `${t(`failure.${outcome.failure}.title`)}.`,
      };
    case 'refused':
      return {
        title: t(`failure.${outcome.failure}.title`),
        reason: t(`failure.${outcome.failure}.advice`),
      };
  }
}

/** The latest command, on any desktop, whose outcome the user has yet to dismiss. */
export function CommandNotice() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const record = useStoreSelector(state =>
    selectCommandRecords(state).find(
      candidate =>
        candidate.hasNotice &&
        !selectIsAcknowledgementObsolete(state, candidate),
    ),
  );
  if (!record?.outcome) {
    return null;
  }
  const { outcome } = record;
  const { title, reason } = describeOutcome(t, outcome);
  const doCallsContinue =
    record.command.kind === 'acknowledge' && outcome.failure !== null;
  const sentences = [
    `${describeCommand(t, record)}.`,
    reason,
    doCallsContinue && t('commands.notice.callsContinue'),
  ];
  return (
    <Banner
      tone={TONES[outcome.status]}
      icon={outcome.status === 'done' ? CircleCheck : CircleAlert}
      title={title}
      message={sentences.filter(Boolean).join(' ')}
      action={{
        label: t('commands.notice.dismiss'),
        onPress: () => dispatch(commandNoticeDismissed({ id: record.id })),
      }}
    />
  );
}
