import type { World } from '../world/create-world';
import { startAlertOracle } from './alert-oracle';
import { startCommandOracle } from './command-oracle';
import { startDurabilityOracle } from './durability-oracle';
import { startFreshnessOracle } from './freshness-oracle';
import { startPinOracle } from './pin-oracle';

export type Oracles = ReturnType<typeof startOracles>;

/** Oracles take what the app shows from its state, and what is true from the world alone. */
export function startOracles(world: World) {
  startPinOracle(world);
  return {
    commands: startCommandOracle(world),
    freshness: startFreshnessOracle(world),
    alerts: startAlertOracle(world),
    durability: startDurabilityOracle(world),
  };
}
