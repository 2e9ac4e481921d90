import { useRef } from 'react';
import type { PreviewClient } from '../preview-client';
import { DesktopSection } from './DesktopSection';
import { PhoneFrame } from './PhoneFrame';
import { PhoneSection } from './PhoneSection';
import { usePanel } from './usePanel';

export function PreviewPage({ client }: { client: PreviewClient }) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const { panel, errorMessage } = usePanel(client, iframeRef);
  return (
    <main>
      <PhoneFrame
        iframeRef={iframeRef}
        app={panel?.app}
        isMeshEnabled={panel?.status.network.isMeshEnabled ?? false}
      />
      <div className="panel">
        <header>
          <h1>Lanward preview</h1>
          <a href="/app.html">Open the app alone</a>
        </header>
        {errorMessage && (
          <p className="error" role="alert">
            {errorMessage}
          </p>
        )}
        {panel && (
          <div className="sections">
            <DesktopSection panel={panel} />
            <PhoneSection panel={panel} />
          </div>
        )}
      </div>
    </main>
  );
}
