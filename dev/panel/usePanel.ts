import { useEffect, useReducer, useRef, useState, type RefObject } from 'react';
import type { PreviewActions, PreviewStatus } from '../preview-api';
import type { PreviewApp } from '../preview-app';
import type { PreviewClient } from '../preview-client';

const POLL_INTERVAL_MS = 400;

interface Panel {
  status: PreviewStatus;
  isRealNetwork: boolean;
  /** Undefined while the app starts. */
  app: PreviewApp | undefined;
  runAction<Name extends keyof PreviewActions>(
    name: Name,
    ...args: Parameters<PreviewActions[Name]>
  ): Promise<void>;
  /** Runs `task`, shows its error if it fails, and renders the panel again. */
  runTask(task: () => unknown): Promise<void>;
  reloadApp(): void;
}

export interface PanelProps {
  panel: Panel;
}

export interface PhonePanelProps extends PanelProps {
  app: PreviewApp;
}

export function usePanel(
  client: PreviewClient,
  iframeRef: RefObject<HTMLIFrameElement | null>,
) {
  const [status, setStatus] = useState<PreviewStatus>();
  const [app, setApp] = useState<PreviewApp>();
  const [isConnected, setIsConnected] = useState(true);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const completedActionCount = useRef(0);

  useEffect(() => {
    async function pollStatus() {
      const actionCountAtStart = completedActionCount.current;
      const polledStatus = await client.fetchStatus().catch(() => undefined);
      setApp(iframeRef.current?.contentWindow?.previewApp);
      setIsConnected(polledStatus !== undefined);
      // A poll that an action overtook would undo that action on screen.
      if (polledStatus && actionCountAtStart === completedActionCount.current) {
        setStatus(polledStatus);
      }
    }
    void pollStatus();
    const pollTimer = setInterval(pollStatus, POLL_INTERVAL_MS);
    return () => clearInterval(pollTimer);
  }, [client, iframeRef]);

  useEffect(() => app?.subscribe(() => requestRender()), [app]);

  async function runTask(task: () => unknown) {
    setErrorMessage(undefined);
    try {
      await task();
    } catch (error) {
      setErrorMessage((error as Error).message);
    }
    requestRender();
  }

  const panel: Panel | undefined = status && {
    status,
    isRealNetwork: client.session.isRealNetwork,
    app,
    runTask,
    runAction: (name, ...args) =>
      runTask(async () => {
        setStatus(await client.runAction(name, ...args));
        completedActionCount.current += 1;
      }),
    reloadApp() {
      const appWindow = iframeRef.current?.contentWindow;
      delete appWindow?.previewApp;
      setApp(undefined);
      appWindow?.location.reload();
    },
  };

  return {
    panel,
    errorMessage: isConnected
      ? errorMessage
      : 'The preview has stopped. Run npm run dev, then reload this page.',
  };
}
