import { MESH_HEDGE_DELAY_MS } from '../../constants';
import type { Route } from '../../types';
import { getFailure, subscribeToAbort } from '../../utils';

interface RouteChoice<Result> {
  routes: readonly Route[];
  /** Starts the second route shortly after the first, instead of after its failure. */
  isHedged: boolean;
  signal: AbortSignal;
  attemptRoute(route: Route, signal: AbortSignal): Promise<Result>;
}

/**
 * Settles with the first route that answers, and aborts the other. Only `unreachable` moves on
 * to the next route: any other failure, a pin mismatch above all, ends the call.
 */
export function requestByFirstRoute<Result>(
  choice: RouteChoice<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const unsubscribe = subscribeToAbort(choice.signal, () => controller.abort());
  const untriedRoutes = [...choice.routes];
  let failureCount = 0;
  let hedgeTimer: ReturnType<typeof setTimeout> | undefined;

  return new Promise<Result>((resolve, reject) => {
    function attemptNextRoute() {
      const route = untriedRoutes.shift();
      if (route) {
        choice
          .attemptRoute(route, controller.signal)
          .then(resolve, handleFailure);
      }
    }

    function handleFailure(error: unknown) {
      failureCount += 1;
      if (
        getFailure(error) !== 'unreachable' ||
        failureCount === choice.routes.length ||
        controller.signal.aborted
      ) {
        reject(error);
      } else {
        attemptNextRoute();
      }
    }

    attemptNextRoute();
    if (choice.isHedged) {
      hedgeTimer = setTimeout(attemptNextRoute, MESH_HEDGE_DELAY_MS);
    }
  }).finally(() => {
    clearTimeout(hedgeTimer);
    unsubscribe();
    controller.abort();
  });
}
