import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import {
  Button,
  CodeBlock,
  CopyButton,
  SectionHeading,
  Sheet,
  Spinner,
  Text,
} from '../../components';
import { useCopyText } from '../../hooks';
import type { HelperResult, HostHelper, HostWorkload } from '../../types';
import { HelperProblemText } from './HelperCard';

/** Leaves room for the sheet's heading and the Restart button. */
const MAX_LOG_HEIGHT_FRACTION = 0.45;

function LogText({ log }: { log: HelperResult<string> | undefined }) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const maxHeight = useWindowDimensions().height * MAX_LOG_HEIGHT_FRACTION;
  if (!log) {
    return <Spinner label={t('common.loading')} />;
  }
  if (log.problem) {
    return <HelperProblemText problem={log.problem} />;
  }
  if (log.value === '') {
    return <Text tone="secondary">{t('helper.log.empty')}</Text>;
  }
  return (
    <ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      tabIndex={0}
      style={{ maxHeight }}
      onContentSizeChange={() =>
        scrollRef.current?.scrollToEnd({ animated: false })
      }
    >
      <CodeBlock code={log.value} />
    </ScrollView>
  );
}

interface WorkloadSheetProps {
  helper: HostHelper;
  workload: HostWorkload;
  canRestart: boolean;
  onRestart: () => void;
  onClose: () => void;
}

/** A service's or container's last log lines, above its Restart button. */
export function WorkloadSheet({
  helper,
  workload,
  canRestart,
  onRestart,
  onClose,
}: WorkloadSheetProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [log, setLog] = useState<HelperResult<string>>();
  useEffect(() => {
    void helper.readLog(workload).then(setLog);
  }, [helper, workload]);

  return (
    <Sheet
      visible
      title={workload.name}
      subtitle={workload.detail}
      onClose={onClose}
    >
      <SectionHeading
        title={t('helper.log.title')}
        trailing={
          log?.value ? <CopyButton text={log.value} onCopy={copyText} /> : null
        }
      />
      <LogText log={log} />
      <Button
        variant="secondary"
        label={t(`helper.restart.${workload.kind}`)}
        disabled={!canRestart}
        onPress={onRestart}
      />
    </Sheet>
  );
}
