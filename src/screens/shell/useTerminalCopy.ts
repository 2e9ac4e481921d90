import { useCopyText, usePhone } from '../../hooks';
import type { TerminalControls, TerminalTextScope } from '../../types';

export function useTerminalCopy(terminal: TerminalControls) {
  const copyText = useCopyText();
  const { haptics } = usePhone();
  return async (scope: TerminalTextScope) => {
    try {
      copyText(await terminal.readText(scope));
      terminal.clearSelection();
    } catch {
      // Only a dead page fails to answer, and the session reports that.
      haptics.play('error');
    }
  };
}
