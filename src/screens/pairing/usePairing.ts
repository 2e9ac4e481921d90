import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { usePhone, useStoreDispatch } from '../../hooks';
import {
  pairDesktop,
  readPresentedPin,
  waitForLocalNetworkPrompt,
} from '../../redux';
import type { Failure, PairingOffer } from '../../types';
import { getFailure } from '../../utils';
import { createFleetResetAction } from './reset-to-fleet';

/** The steps of pairing that use the network. One runs at a time; a call during another is ignored. */
export function usePairing() {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const { haptics } = usePhone();
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  // The scanner can repeat a code before `isBusy` has rendered.
  const isRunningRef = useRef(false);

  async function runStep(step: () => Promise<Failure | null>) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setBusy(true);
    setFailure(null);
    await dispatch(waitForLocalNetworkPrompt());
    if (navigation.isFocused()) {
      setFailure(await step().catch(getFailure));
    }
    isRunningRef.current = false;
    setBusy(false);
  }

  return {
    isBusy,
    failure,
    clearFailure: () => setFailure(null),
    /** Learns the pin that `desktopUrl` presents, without sending it anything. */
    readPin: (desktopUrl: string, onPin: (pin: string) => void) =>
      runStep(async () => {
        onPin(await dispatch(readPresentedPin(desktopUrl)));
        return null;
      }),
    /** Sends the code. Success leads to Fleet, unless the user has left the screen. */
    sendOffer: (offer: PairingOffer) =>
      runStep(async () => {
        const pairingFailure = await dispatch(pairDesktop(offer));
        if (pairingFailure === null && navigation.isFocused()) {
          haptics.play('success');
          navigation.dispatch(createFleetResetAction());
        }
        return pairingFailure;
      }),
  };
}
