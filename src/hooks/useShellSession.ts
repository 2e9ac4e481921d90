import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import {
  selectShellHost,
  selectShellHosts,
  shellHostKeyTrusted,
  type StoreState,
} from '../redux';
import { getShellFailure } from '../services';
import type {
  SavedShellHost,
  ShellChallenge,
  ShellConnection,
  ShellFailure,
  ShellHostKey,
} from '../types';
import { useShellEngine } from './useShellEngine';

export interface HostKeyPrompt {
  kind: 'hostKey';
  host: SavedShellHost;
  hostKey: ShellHostKey;
  address: string;
  respond(isTrusted: boolean): void;
}

export interface ChallengePrompt {
  kind: 'challenge';
  host: SavedShellHost;
  challenge: ShellChallenge;
  respond(answers: string[] | null): void;
}

/** While it has neither a `connection` nor a `failure`, the session is connecting. */
interface SessionState {
  prompt?: HostKeyPrompt | ChallengePrompt;
  connection?: ShellConnection;
  failure?: ShellFailure;
}

export type ShellSession = ReturnType<typeof useShellSession>;

/** Connects on mount and closes on unmount. It never reconnects by itself. */
export function useShellSession(shellHostId: string, mode: 'shell' | 'exec') {
  const store = useStore<StoreState>();
  const { engine, page, remountPage } = useShellEngine();
  const [attempt, setAttempt] = useState({ useMeshAddress: false });
  const [state, setState] = useState<SessionState>({});
  const [hasConnected, setHasConnected] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    async function confirmHostKey(
      host: SavedShellHost,
      hostKey: ShellHostKey,
      address: string,
    ) {
      const isTrusted = await new Promise<boolean>(respond =>
        setState({
          prompt: { kind: 'hostKey', host, hostKey, address, respond },
        }),
      );
      setState(({ failure }) => ({ failure }));
      if (isTrusted) {
        store.dispatch(shellHostKeyTrusted({ shellHostId: host.id, hostKey }));
      }
      return isTrusted;
    }

    async function answerChallenge(
      host: SavedShellHost,
      challenge: ShellChallenge,
    ) {
      const answers = await new Promise<string[] | null>(respond =>
        setState({ prompt: { kind: 'challenge', host, challenge, respond } }),
      );
      setState(({ failure }) => ({ failure }));
      return answers;
    }

    async function runSession(): Promise<ShellFailure> {
      const host = selectShellHost(store.getState(), shellHostId);
      if (!host) {
        return { kind: 'cancelled' };
      }
      const connection = await engine.connect({
        host,
        savedHosts: selectShellHosts(store.getState()),
        useMeshAddress: attempt.useMeshAddress,
        signal,
        confirmHostKey,
        answerChallenge,
      });
      try {
        if (mode === 'shell') {
          await connection.openShell();
        }
        setState({ connection });
        setHasConnected(true);
        return await connection.closed;
      } finally {
        connection.close();
      }
    }

    void runSession()
      .catch(getShellFailure)
      .then(failure => {
        if (failure.kind === 'pageDied') {
          remountPage();
        }
        if (!signal.aborted) {
          setState({ failure });
        }
      });
    return () => controller.abort();
  }, [attempt, engine, mode, remountPage, shellHostId, store]);

  const reconnect = useCallback(({ useMeshAddress = false } = {}) => {
    setState({});
    setAttempt({ useMeshAddress });
  }, []);

  return {
    ...state,
    hasConnected,
    page,
    terminal: engine.terminal,
    reconnect,
  };
}
