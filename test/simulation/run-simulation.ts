import { build, type Plugin } from 'esbuild';
import { fork, type ChildProcess } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import type { Guard } from './guards';
import type { ScheduleResult } from './run-schedule';
import type { WorkerTask } from './worker';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

interface SimulationOptions {
  firstSeed?: number;
  scheduleCount: number;
  workerCount?: number;
  includesTrace?: boolean;
  /** Left out of the bundle. No source file changes. */
  removedGuard?: Guard;
  onResult?(result: ScheduleResult, finishedCount: number): void;
  /** No further schedule starts after a result for which this returns true. */
  shouldStop?(result: ScheduleResult): boolean;
}

async function createGuardRemovalPlugin(guard: Guard): Promise<Plugin> {
  const filePath = path.join(PROJECT_ROOT, guard.file);
  const parts = (await readFile(filePath, 'utf8')).split(guard.code);
  if (parts.length !== 2) {
    throw new Error(
      `${guard.file} has ${parts.length - 1} occurrences of "${guard.code}", expected 1`,
    );
  }
  const contents = parts.join(guard.replacement);
  return {
    name: 'remove-guard',
    setup: ({ onLoad }) =>
      onLoad({ filter: /\.ts$/ }, source =>
        source.path === filePath ? { contents, loader: 'ts' } : undefined,
      ),
  };
}

function runTask(worker: ChildProcess, task: WorkerTask) {
  return new Promise<ScheduleResult>((resolve, reject) => {
    const handleExit = (exitCode: number) =>
      reject(new Error(`Seed ${task.seed} exited with code ${exitCode}`));
    worker.once('exit', handleExit);
    worker.once('message', result => {
      worker.off('exit', handleExit);
      resolve(result as ScheduleResult);
    });
    worker.send(task);
  });
}

/** Bundles the app with the simulation, and runs consecutive seeds in worker processes. */
export async function runSimulation({
  firstSeed = 1,
  scheduleCount,
  workerCount = Math.min(scheduleCount, availableParallelism()),
  includesTrace = false,
  removedGuard,
  onResult,
  shouldStop,
}: SimulationOptions): Promise<ScheduleResult[]> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'simulation-'));
  const outfile = path.join(outputDirectory, 'worker.cjs');
  const results: ScheduleResult[] = [];
  let nextSeed = firstSeed;
  let isStopped = false;

  async function runWorker() {
    const worker = fork(outfile, { execArgv: ['--max-semi-space-size=64'] });
    try {
      while (!isStopped && nextSeed < firstSeed + scheduleCount) {
        const seed = nextSeed++;
        const result = await runTask(worker, { seed, includesTrace });
        results.push(result);
        onResult?.(result, results.length);
        isStopped ||= shouldStop?.(result) ?? false;
      }
    } finally {
      isStopped = true;
      worker.kill();
    }
  }

  try {
    await build({
      entryPoints: [path.join(__dirname, 'worker.ts')],
      outfile,
      bundle: true,
      platform: 'node',
      define: { 'process.env.NODE_ENV': '"production"' },
      plugins: removedGuard
        ? [await createGuardRemovalPlugin(removedGuard)]
        : [],
    });
    await Promise.all(Array.from({ length: workerCount }, runWorker));
    return results.sort((left, right) => left.seed - right.seed);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
