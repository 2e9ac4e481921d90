import type { NodeCheck } from '../../types';

// A check is slow when it takes this many times the median...
const SLOW_LATENCY_RATIO = 2;
// ...and this much longer, so that jitter on a 1 ms link is not flagged.
const SLOW_LATENCY_MARGIN_MS = 10;
// Keeps the fastest check visible beside the slowest.
const MIN_BAR_HEIGHT_RATIO = 0.15;
// Only a failed check reaches the top, so that it differs by more than color.
const MAX_BAR_HEIGHT_RATIO = 0.85;
// The latency scale never ends below this, so that a fast node has short bars.
const MIN_SCALE_MS = 30;

interface CheckBar {
  tone: 'ok' | 'warning' | 'down';
  heightRatio: number;
}

/** `checks` are newest first, and not empty. The result's `bars` are oldest first. */
export function summarizeChecks(checks: readonly NodeCheck[]) {
  const answeredChecks = checks.filter(check => check.ok);
  const latenciesMs = answeredChecks
    .flatMap(check => check.latencyMs ?? [])
    .sort((left, right) => left - right);
  const medianLatencyMs =
    latenciesMs[Math.floor((latenciesMs.length - 1) / 2)] ?? null;
  const maxLatencyMs = latenciesMs.at(-1) ?? null;
  const scaleMs = Math.max(maxLatencyMs ?? 0, MIN_SCALE_MS);
  const slowThresholdMs =
    medianLatencyMs === null
      ? Infinity
      : Math.max(
          medianLatencyMs * SLOW_LATENCY_RATIO,
          medianLatencyMs + SLOW_LATENCY_MARGIN_MS,
        );

  function createBar(check: NodeCheck): CheckBar {
    if (!check.ok) {
      return { tone: 'down', heightRatio: 1 };
    }
    const latencyMs = check.latencyMs ?? 0;
    return {
      tone: latencyMs >= slowThresholdMs ? 'warning' : 'ok',
      heightRatio: Math.max(
        MIN_BAR_HEIGHT_RATIO,
        (latencyMs / scaleMs) * MAX_BAR_HEIGHT_RATIO,
      ),
    };
  }

  return {
    bars: checks.map(createBar).reverse(),
    answeredCount: answeredChecks.length,
    medianLatencyMs,
    maxLatencyMs,
  };
}
