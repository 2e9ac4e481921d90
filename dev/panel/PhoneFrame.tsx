import { useSyncExternalStore, type CSSProperties, type Ref } from 'react';
import type { PreviewApp } from '../preview-app';

// The 812-point screen, its bezel and the page margin.
const FRAME_HEIGHT = 872;

// Below this the app's text is too small to read, so the page scrolls instead.
const MIN_SCALE = 0.7;

const TRANSPORT_LABELS: Record<string, string> = {
  wifi: 'Wi-Fi',
  cellular: '5G',
  ethernet: 'Ethernet',
  none: 'No service',
};

function subscribeToResize(onResize: () => void) {
  window.addEventListener('resize', onResize);
  return () => window.removeEventListener('resize', onResize);
}

function computeScale() {
  return Math.max(MIN_SCALE, Math.min(1, window.innerHeight / FRAME_HEIGHT));
}

interface PhoneFrameProps {
  iframeRef: Ref<HTMLIFrameElement>;
  app: PreviewApp | undefined;
  isMeshEnabled: boolean;
}

export function PhoneFrame({ iframeRef, app, isMeshEnabled }: PhoneFrameProps) {
  const scale = useSyncExternalStore(subscribeToResize, computeScale);
  const isInBackground = app?.controls.lifecycle.getState() === 'background';
  return (
    <section
      className="phone"
      aria-label="Phone screen"
      style={{ '--scale': scale } as CSSProperties}
    >
      <div className="phone-screen">
        <iframe
          ref={iframeRef}
          title="Lanward"
          name="app"
          src="/app.html"
          inert={isInBackground}
        />
        {isInBackground && (
          <div className="home-screen">
            <p>Lanward is in the background.</p>
            <button
              className="primary"
              onClick={() => app.controls.lifecycle.setState('active')}
            >
              Return to Lanward
            </button>
          </div>
        )}
        <div className="status-bar" aria-hidden>
          {app ? (
            <>
              <span>
                {new Date(app.controls.clock.getWallTimeMs())
                  .toTimeString()
                  .slice(0, 5)}
              </span>
              <span>
                {isMeshEnabled && 'VPN · '}
                {TRANSPORT_LABELS[app.state.network.transport]}
              </span>
            </>
          ) : (
            'Starting…'
          )}
        </div>
        <div className="home-bar" />
      </div>
    </section>
  );
}
