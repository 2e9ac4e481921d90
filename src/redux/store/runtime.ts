import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import { createI18n, resolveLanguage } from '../../i18n';
import {
  createClientPool,
  createEventLog,
  createPairingService,
  createWidgetPublisher,
} from '../../services';
import type { Phone, PushChannel } from '../../types';
import { createSerialRunner } from '../../utils';
import { startAlertListener } from '../listeners/alert-listener';
import { startDesktopSyncListener } from '../listeners/desktop-sync-listener';
import { startPhoneListener } from '../listeners/phone-listener';
import { startRecoveryListener } from '../listeners/recovery-listener';
import { startWidgetListener } from '../listeners/widget-listener';
import { selectHosts } from '../selectors/desktop-selectors';
import { runBackgroundRefresh } from '../thunks/background-thunks';
import { loadStoredState } from '../thunks/startup-thunks';
import { createPersistence } from './persistence';
import { createRootReducer } from './root-reducer';
import type {
  Services,
  StartListener,
  StoreDispatch,
  StoreState,
} from './store-types';

const LISTENERS: readonly StartListener[] = [
  startPhoneListener,
  startDesktopSyncListener,
  startAlertListener,
  startRecoveryListener,
  startWidgetListener,
];

export interface Runtime {
  store: Store<StoreState> & { dispatch: StoreDispatch };
  services: Services;
  /** Ends every subscription, timer and storage write. */
  stop(): void;
}

/** Builds the store and starts it: reads storage, and registers the background task. */
export function createRuntime({
  phone,
  pushChannel,
}: {
  phone: Phone;
  pushChannel?: PushChannel;
}): Runtime {
  const eventLog = createEventLog(phone.clock);
  const clients = createClientPool(phone, pin =>
    selectHosts(store.getState()).some(host => host.certPinSha256 === pin),
  );
  const services: Services = {
    phone,
    pushChannel: pushChannel ?? null,
    i18n: createI18n(resolveLanguage('system', phone.device.getLanguageTags())),
    eventLog,
    persistence: createPersistence(phone, eventLog, () => store),
    clients,
    pairing: createPairingService(phone, clients),
    publishWidgetFile: createWidgetPublisher(phone.widgets),
    runSerially: createSerialRunner(),
  };
  const { middleware, startListening } = createListenerMiddleware<
    StoreState,
    StoreDispatch
  >({
    onError: error => eventLog.recordError('listenerFailed', error),
  });
  const store: Runtime['store'] = configureStore({
    reducer: createRootReducer(services.persistence),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole fleet on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });

  const { dispatch, getState } = store;
  const subscriptions = LISTENERS.flatMap(start =>
    start({ startListening, dispatch, getState, services }),
  );
  phone.background
    .register(() => dispatch(runBackgroundRefresh()))
    .catch(error => eventLog.recordError('backgroundRefreshFailed', error));
  void dispatch(loadStoredState());

  return {
    store,
    services,
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      services.persistence.close();
    },
  };
}
