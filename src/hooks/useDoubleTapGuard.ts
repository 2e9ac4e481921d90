import { useEffect, useState } from 'react';

// Longer than a double tap on either platform.
const GUARD_DURATION_MS = 500;

/**
 * True just after the component mounts. Disable its confirm button meanwhile, because the second
 * half of a double tap can land where that button appears.
 */
export function useDoubleTapGuard(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive;
}
