import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { i18n } from 'i18next';
import type {
  ClientPool,
  EventLog,
  PairingService,
  WidgetPublisher,
} from '../../services';
import type { Phone, PushChannel, Unsubscribe } from '../../types';
import type { SerialRunner } from '../../utils';
import type { Persistence } from './persistence';
import type { createRootReducer } from './root-reducer';

export type StoreState = ReturnType<ReturnType<typeof createRootReducer>>;

/** The third argument of every thunk. */
export interface Services {
  phone: Phone;
  pushChannel: PushChannel | null;
  i18n: i18n;
  eventLog: EventLog;
  persistence: Persistence;
  clients: ClientPool;
  pairing: PairingService;
  publishWidgetFile: WidgetPublisher;
  runSerially: SerialRunner;
}

export type StoreDispatch = ThunkDispatch<StoreState, Services, UnknownAction>;

export type Thunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  Services,
  UnknownAction
>;

export interface ListenerContext {
  startListening: TypedStartListening<StoreState, StoreDispatch>;
  dispatch: StoreDispatch;
  getState(): StoreState;
  services: Services;
}

/** Runs once, before storage is read, and returns the undo of each of its subscriptions. */
export type StartListener = (context: ListenerContext) => Unsubscribe[];
