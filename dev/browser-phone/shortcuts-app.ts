import type { SimulatedControls } from '../../test/support/simulated/simulated-phone';
import type { PreviewClient } from '../preview-client';

// Long enough to see the app leave the foreground.
const SHORTCUT_DURATION_MS = 800;

type ShortcutBehavior = 'connects' | 'doesNothing' | 'isMissing';

/** Plays the iOS Shortcuts app, including its x-callback-url replies. */
export function simulateShortcutsApp(
  controls: SimulatedControls,
  client: PreviewClient,
) {
  let behavior: ShortcutBehavior = 'connects';

  async function runShortcut(url: string) {
    controls.lifecycle.enterBackground();
    if (behavior === 'connects') {
      await client.runAction('setMeshEnabled', true);
    }
    await new Promise(resolve => setTimeout(resolve, SHORTCUT_DURATION_MS));
    const callbackUrl = new URL(url).searchParams.get(
      behavior === 'isMissing' ? 'x-error' : 'x-success',
    );
    if (callbackUrl) {
      controls.links.deliverUrl(callbackUrl);
    }
    controls.lifecycle.setState('active');
  }

  return {
    handleOpenedUrl(url: string) {
      if (url.startsWith('shortcuts://') && url.includes('run-shortcut')) {
        // iOS switches apps only after `openUrl` has resolved.
        setTimeout(() => runShortcut(url), 0);
      }
    },
    controls: {
      getBehavior: () => behavior,
      setBehavior(nextBehavior: ShortcutBehavior) {
        behavior = nextBehavior;
      },
    },
  };
}
