import type { SshChannel, SshClientSession } from '@microsoft/dev-tunnels-ssh';
import { Buffer } from 'buffer';
import type { ShellExecRequest, ShellExecResult } from '../../types';
import { PageError } from '../page-error';
import {
  ignoreClosedChannelError,
  sendRequiredRequest,
} from './channel-messages';

/** Resolves when `channel` closes, and closes it when its output exceeds `maxOutputBytes`. */
function collectOutput(
  channel: SshChannel,
  maxOutputBytes: number,
): Promise<ShellExecResult> {
  const stdoutChunks: Buffer[] = [];
  const stderrChunks: Buffer[] = [];
  let byteCount = 0;

  function appendChunk(chunks: Buffer[], data: Buffer): void {
    chunks.push(Buffer.from(data.subarray(0, maxOutputBytes - byteCount)));
    byteCount += data.length;
    if (byteCount > maxOutputBytes) {
      channel.dispose();
    } else {
      channel.adjustWindow(data.length);
    }
  }

  channel.onDataReceived(data => appendChunk(stdoutChunks, data));
  channel.onExtendedDataReceived(({ data }) => appendChunk(stderrChunks, data));
  return new Promise(resolve => {
    channel.onClosed(({ exitStatus }) =>
      resolve({
        stdout: Buffer.concat(stdoutChunks).toString(),
        stderr: Buffer.concat(stderrChunks).toString(),
        exitStatus: exitStatus ?? null,
        isTruncated: byteCount > maxOutputBytes,
      }),
    );
  });
}

async function sendStdin(channel: SshChannel, stdin: string): Promise<void> {
  if (stdin !== '') {
    await channel.send(Buffer.from(stdin));
  }
  // The library sends an empty buffer as EOF.
  await channel.send(Buffer.alloc(0));
}

async function runCommand(
  session: SshClientSession,
  request: Required<ShellExecRequest>,
  timeoutSignal: AbortSignal,
): Promise<ShellExecResult> {
  const channel = await session.openChannel();
  // A command must not start after its caller was told that it timed out.
  if (timeoutSignal.aborted) {
    channel.dispose();
    throw new PageError('timeout');
  }
  timeoutSignal.addEventListener('abort', () => channel.dispose());
  const output = collectOutput(channel, request.maxOutputBytes);
  await sendRequiredRequest(channel, 'exec', [request.command]);
  sendStdin(channel, request.stdin).catch(ignoreClosedChannelError);
  const result = await output;
  if (result.exitStatus === null && session.isClosed) {
    throw new PageError('dropped');
  }
  return result;
}

export function execCommand(
  session: SshClientSession,
  request: Required<ShellExecRequest>,
): Promise<ShellExecResult> {
  return new Promise((resolve, reject) => {
    const timeoutController = new AbortController();
    const timer = setTimeout(() => {
      reject(new PageError('timeout'));
      timeoutController.abort();
    }, request.timeoutMs);
    runCommand(session, request, timeoutController.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
