import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, type TerminalInputHandle } from '../../components';
import { useShellSession } from '../../hooks';
import type { SavedShellHost, ScreenProps } from '../../types';
import { UnsavedChangesBanner } from '../desktop/UnsavedChangesBanner';
import { LeaveDialog } from '../forms/LeaveDialog';
import { CopySelectionButton } from './CopySelectionButton';
import { LoginPrompts } from './LoginPrompts';
import { PasteDialog } from './PasteDialog';
import {
  needsSessionPlaceholder,
  ReconnectFooter,
  SessionPlaceholder,
} from './SessionStatus';
import { ShellHostGate } from './ShellGate';
import { ShellPageView } from './ShellPageView';
import { TerminalHeader } from './TerminalHeader';
import { TerminalKeyboard } from './TerminalKeyboard';
import { useTerminalAppearance } from './useTerminalAppearance';

function TerminalSession({ host }: { host: SavedShellHost }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const session = useShellSession(host.id, 'shell');
  const { terminal, connection, page } = session;
  const inputRef = useRef<TerminalInputHandle>(null);
  const [pendingPaste, setPendingPaste] = useState<string | null>(null);
  const isOutputHidden = needsSessionPlaceholder(session);
  useTerminalAppearance(terminal);

  // A paste that was meant for one shell must not reach the next.
  if (!connection && pendingPaste !== null) {
    setPendingPaste(null);
  }

  function requestPaste(text: string) {
    // Even one line runs at once if it ends in a line break.
    if (/[\r\n]/.test(text)) {
      Keyboard.dismiss();
      setPendingPaste(text);
    } else {
      pasteText(text);
    }
  }

  function pasteText(text: string) {
    setPendingPaste(null);
    terminal.pasteText(text);
    inputRef.current?.reset();
    inputRef.current?.focus();
  }

  return (
    <Screen
      header={
        <TerminalHeader
          host={host}
          session={session}
          onPaste={requestPaste}
          onShowKeyboard={() => inputRef.current?.focus()}
        />
      }
      footer={
        !connection &&
        !isOutputHidden && <ReconnectFooter host={host} session={session} />
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, connection && { marginBottom: insets.bottom }]}
      >
        <UnsavedChangesBanner />
        <View style={styles.fill}>
          <ShellPageView page={page} isHidden={isOutputHidden} />
          {isOutputHidden ? (
            <SessionPlaceholder host={host} session={session} />
          ) : (
            <CopySelectionButton key={page.key} terminal={terminal} />
          )}
        </View>
        {connection && (
          <TerminalKeyboard
            terminal={terminal}
            inputRef={inputRef}
            onPaste={requestPaste}
          />
        )}
      </KeyboardAvoidingView>
      <LoginPrompts prompt={session.prompt} />
      {isFocused && pendingPaste !== null && (
        <PasteDialog
          text={pendingPaste}
          onConfirm={() => pasteText(pendingPaste)}
          onCancel={() => setPendingPaste(null)}
        />
      )}
      <LeaveDialog
        shouldAsk={connection !== undefined}
        title={t('terminal.leaveQuestion', { name: host.label })}
        subtitle={t('terminal.leaveEffect')}
        leaveLabel={t('terminal.disconnect')}
        stayLabel={t('shell.stay')}
      />
    </Screen>
  );
}

export function TerminalScreen({ route }: ScreenProps<'Terminal'>) {
  return (
    <ShellHostGate shellHostId={route.params.shellHostId}>
      {host => <TerminalSession host={host} />}
    </ShellHostGate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
