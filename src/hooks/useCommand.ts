import {
  requestCommand,
  selectCommandRefusal,
  selectIsCommandRunning,
} from '../redux';
import type { Command } from '../types';
import { useStoreDispatch, useStoreSelector } from './useStoreSelector';

/** The state of the control that requests `command`. Hide the control unless `isAvailable`. */
export function useCommand(command: Command) {
  const dispatch = useStoreDispatch();
  return {
    isAvailable: useStoreSelector(
      state => selectCommandRefusal(state, command) === null,
    ),
    isRunning: useStoreSelector(state =>
      selectIsCommandRunning(state, command),
    ),
    request: () => dispatch(requestCommand(command)),
  };
}
