import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components';
import { spacing } from '../../themes';
import type { TerminalControls } from '../../types';
import { useTerminalCopy } from './useTerminalCopy';

/** Floats over the terminal while text is selected, so that the rows keep their positions. */
export function CopySelectionButton({
  terminal,
}: {
  terminal: TerminalControls;
}) {
  const { t } = useTranslation();
  const copyTerminalText = useTerminalCopy(terminal);
  const [hasSelection, setHasSelection] = useState(false);
  useEffect(
    () =>
      terminal.subscribe(event => {
        if (event.type === 'selectionChanged') {
          setHasSelection(event.hasSelection);
        }
      }),
    [terminal],
  );

  return (
    hasSelection && (
      <View style={styles.corner}>
        <Button
          compact
          icon={Copy}
          label={t('common.copy')}
          onPress={() => copyTerminalText('selection')}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: spacing.md, top: spacing.sm },
});
