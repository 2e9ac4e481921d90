import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardAdapter } from '../../types';

export const clipboardAdapter: ClipboardAdapter = {
  readText: () => Clipboard.getString(),
  writeText: text => Clipboard.setString(text),
};
