import { Share } from 'react-native';
import type { SharingAdapter } from '../../types';

export const sharingAdapter: SharingAdapter = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
