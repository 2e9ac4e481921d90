import { useTranslation } from 'react-i18next';
import { CodeBlock, KeyValueRow, SummaryCard, Text } from '../../components';
import { useStoreSelector, useTimeLabel } from '../../hooks';
import { selectRow } from '../../redux';
import type { Command } from '../../types';
import { MarkdownText } from '../assistant/MarkdownText';
import { useNodeNames } from '../operations/useNodeNames';
import { PowerEffect } from './PowerEffect';

function ApprovalEffect({
  hostId,
  itemId,
}: {
  hostId: string;
  itemId: string;
}) {
  const { t } = useTranslation();
  const getTimeLabel = useTimeLabel();
  const item = useStoreSelector(state =>
    selectRow(state, hostId, 'attention', itemId),
  );
  const nodeName = useNodeNames(hostId, item?.nodeId ? [item.nodeId] : []);
  if (!item) {
    return null;
  }
  const notReported = t('common.notReported');
  return (
    <>
      {item.detail ? <CodeBlock code={item.detail} /> : null}
      <SummaryCard gap="none">
        {!item.detail && (
          <KeyValueRow
            label={t('commands.approval.action')}
            value={notReported}
          />
        )}
        <KeyValueRow
          label={t('commands.approval.target')}
          value={nodeName || notReported}
        />
        <KeyValueRow
          label={t('commands.approval.expires')}
          value={item.expiresAt ? getTimeLabel(item.expiresAt) : notReported}
        />
      </SummaryCard>
    </>
  );
}

function StepEffect({
  hostId,
  messageId,
}: {
  hostId: string;
  messageId: string;
}) {
  const markdown = useStoreSelector(
    state => selectRow(state, hostId, 'aiMessages', messageId)?.markdown,
  );
  return markdown ? (
    <SummaryCard>
      <MarkdownText markdown={markdown} wrapCode />
    </SummaryCard>
  ) : null;
}

/** The body of the confirmation dialog: what `command` will do. */
export function CommandEffect({ command }: { command: Command }) {
  const { t } = useTranslation();
  const getTimeLabel = useTimeLabel();
  switch (command.kind) {
    case 'acknowledge':
      return <Text align="center">{t('commands.acknowledgeEffect')}</Text>;
    case 'mute':
      return command.until === null ? null : (
        <Text align="center">
          {t('commands.muteEffect', { time: getTimeLabel(command.until) })}
        </Text>
      );
    case 'reboot':
    case 'powerCycle':
    case 'switchPower':
      return <PowerEffect command={command} />;
    case 'decideApproval':
      return <ApprovalEffect hostId={command.hostId} itemId={command.itemId} />;
    case 'decideAssistantStep':
      return (
        <StepEffect hostId={command.hostId} messageId={command.messageId} />
      );
    default:
      return null;
  }
}
