import { useCallback } from 'react';
import { usePhone } from './useServices';

export function useCopyText(): (text: string) => void {
  const { clipboard, haptics } = usePhone();
  return useCallback(
    text => {
      clipboard.writeText(text);
      haptics.play('selection');
    },
    [clipboard, haptics],
  );
}
