import { useEffect, useEffectEvent, useState } from 'react';

// Slower than a hardware keyboard, so that the cursor does not overshoot on a slow link.
const REPEAT_INTERVAL_MS = 80;

/** Returns the props with which a held `Touchable` calls `onRepeat` until it is released. */
export function useKeyRepeat(onRepeat: () => void) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatKey = useEffectEvent(onRepeat);

  useEffect(() => {
    if (isHeld) {
      const timer = setInterval(() => repeatKey(), REPEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isHeld]);

  return {
    onLongPress() {
      // A long press suppresses `onPress`.
      onRepeat();
      setIsHeld(true);
    },
    onPressOut: () => setIsHeld(false),
  };
}
