import { SECOND_MS } from '../../constants';
import { resolveLanguage } from '../../i18n';
import type { LifecycleState } from '../../types';
import { lifecycleChanged } from '../reducers/session-slice';
import type { StartListener } from '../store/store-types';
import { readClock, readNetwork, tickClock } from '../thunks/phone-thunks';

// Ages and countdowns are shown in minutes.
const CLOCK_TICK_INTERVAL_MS = 5 * SECOND_MS;

/** Mirrors the phone's lifecycle, clock, network and language into the app. */
export const startPhoneListener: StartListener = ({
  startListening,
  dispatch,
  getState,
  services,
}) => {
  const { phone, i18n, persistence } = services;
  let tickTimer: ReturnType<typeof setInterval> | undefined;

  function applyLanguage() {
    const language = resolveLanguage(
      getState().settings.language,
      phone.device.getLanguageTags(),
    );
    if (language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
  }

  function handleLifecycleChange(lifecycle: LifecycleState) {
    dispatch(lifecycleChanged({ lifecycle, clock: readClock(phone.clock) }));
    clearInterval(tickTimer);
    if (lifecycle === 'background') {
      void persistence.flush();
      return;
    }
    tickTimer = setInterval(
      () => dispatch(tickClock()),
      CLOCK_TICK_INTERVAL_MS,
    );
    applyLanguage();
    void dispatch(readNetwork());
  }

  handleLifecycleChange(phone.lifecycle.getState());
  return [
    () => clearInterval(tickTimer),
    phone.lifecycle.subscribe(handleLifecycleChange),
    phone.network.subscribe(() => dispatch(readNetwork())),
    startListening({
      predicate: (_action, state, previousState) =>
        state.settings.language !== previousState.settings.language,
      effect: applyLanguage,
    }),
  ];
};
