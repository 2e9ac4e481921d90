import type { Clock } from '../../../src/types';
import type { SimulationContext } from './phone-state';

/** Offsets change the clock's readings only; they do not fire JavaScript timers. */
export function simulateClock({ state, updateState }: SimulationContext) {
  const adapter: Clock = {
    getWallTimeMs: () => Date.now() + state.wallClockOffsetMs,
    getElapsedMs: () => performance.now() + state.elapsedOffsetMs,
  };

  const controls = {
    /** Moves both clocks. A desktop whose clock stays behind then rejects requests as skewed. */
    advance(durationMs: number) {
      controls.advanceElapsed(durationMs);
      controls.shiftWallClock(durationMs);
    },
    /** Moves the monotonic clock only, so signed requests stay valid. */
    advanceElapsed: (durationMs: number) =>
      updateState({ elapsedOffsetMs: state.elapsedOffsetMs + durationMs }),
    /** Moves the wall clock only, as the user can. `offsetMs` may be negative. */
    shiftWallClock: (offsetMs: number) =>
      updateState({ wallClockOffsetMs: state.wallClockOffsetMs + offsetMs }),
    resetWallClock: () => updateState({ wallClockOffsetMs: 0 }),
    getWallTimeMs: adapter.getWallTimeMs,
  };

  return { adapter, controls };
}
