import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Caption, Column, IconButton, Text } from '../../components';
import { usePhone, type ShellSession } from '../../hooks';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  sizes,
  spacing,
} from '../../themes';
import type { SavedShellHost } from '../../types';
import { TerminalMenu } from './TerminalMenu';
import { useRouteLabel } from './useRouteLabel';

interface TerminalHeaderProps {
  host: SavedShellHost;
  session: ShellSession;
  onPaste: (text: string) => void;
  onShowKeyboard: () => void;
}

/** Holds the terminal's buttons too, as a second bar would cost three rows of output. */
export function TerminalHeader({
  host,
  session,
  onPaste,
  onShowKeyboard,
}: TerminalHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { clipboard, haptics } = usePhone();
  const routeLabel = useRouteLabel(host, session);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenu() {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  return (
    <View role="banner" style={styles.header}>
      <IconButton
        label={t('common.back')}
        icon={ChevronLeft}
        onPress={navigation.goBack}
      />
      <Column fill gap="none">
        <Text
          variant="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {host.label}
        </Text>
        <Caption numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {routeLabel}
        </Caption>
      </Column>
      {session.connection && (
        <>
          <IconButton
            label={t('terminal.paste')}
            icon={ClipboardPaste}
            size="medium"
            onPress={() =>
              clipboard.readText().then(onPaste, () => haptics.play('error'))
            }
          />
          <IconButton
            label={
              isKeyboardVisible
                ? t('terminal.hideKeyboard')
                : t('terminal.showKeyboard')
            }
            icon={isKeyboardVisible ? KeyboardOff : KeyboardIcon}
            size="medium"
            onPress={isKeyboardVisible ? Keyboard.dismiss : onShowKeyboard}
          />
        </>
      )}
      {session.hasConnected && (
        <IconButton
          label={t('terminal.menu')}
          icon={Ellipsis}
          onPress={openMenu}
        />
      )}
      <TerminalMenu
        visible={isMenuOpen}
        host={host}
        session={session}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    alignItems: 'center',
    borderBottomColor: colors.hairline,
    borderBottomWidth: 1,
    flexDirection: 'row',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
}));
