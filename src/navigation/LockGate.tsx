import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStoreDispatch, useStoreSelector } from '../hooks';
import { rootUnmounted, selectIsLocked } from '../redux';
import {
  ConfirmationOverlay,
  LockScreen,
  StorageFailureScreen,
} from '../screens';
import { useNavigationTheme } from '../themes';
import { BackgroundConcealment } from './BackgroundConcealment';
import { getLinkState, getRestorableState } from './navigation-states';
import { RootStack } from './RootStack';
import { useIncomingLinks } from './useIncomingLinks';

/** Mounts the app's screens only while it is unlocked, and keeps the routes to open after a lock. */
export function LockGate() {
  const theme = useNavigationTheme();
  const dispatch = useStoreDispatch();
  const startup = useStoreSelector(state => state.session.startup);
  const isLocked = useStoreSelector(selectIsLocked);
  const navigationRef = useNavigationContainerRef();
  const stateAfterUnlock = useRef<InitialState>(undefined);

  useEffect(() => {
    return () => {
      dispatch(rootUnmounted());
    };
  }, [dispatch]);

  function saveState() {
    const state = navigationRef.getRootState();
    stateAfterUnlock.current = state && getRestorableState(state);
  }

  useIncomingLinks((link, url) => {
    if (isLocked) {
      stateAfterUnlock.current = getLinkState(link, url);
      return;
    }
    // The shortcut's callback must not replace the screen that is waiting for it.
    const isAwaitedCallback =
      link.action === 'vpn' && navigationRef.getCurrentRoute()?.name === 'Vpn';
    if (!isAwaitedCallback) {
      navigationRef.resetRoot(getLinkState(link, url));
    }
  });

  if (startup === 'loading') {
    return null;
  }
  if (startup === 'failed') {
    return <StorageFailureScreen />;
  }
  if (isLocked) {
    return <LockScreen />;
  }
  return (
    <BackgroundConcealment>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        initialState={stateAfterUnlock.current}
        onReady={saveState}
        onStateChange={saveState}
      >
        <RootStack />
        <ConfirmationOverlay />
      </NavigationContainer>
    </BackgroundConcealment>
  );
}
