import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import {
  readNetwork,
  selectNetworkIdentity,
  selectSiteNodes,
  type StoreState,
} from '../redux';
import { createSiteScan } from '../services';
import type { SiteReport } from '../types';
import { useActiveEffect } from './useActiveEffect';
import { useScan } from './useScan';
import { usePhone } from './useServices';
import { useStoreDispatch } from './useStoreSelector';

/** Probes a place's nodes each time that the screen comes into view, and again on request. */
export function useSiteScan(hostId: string, placeId: string) {
  const phone = usePhone();
  const store = useStore<StoreState>();
  const dispatch = useStoreDispatch();
  const isFocused = useIsFocused();
  const { scan, startScan, stopScan } = useScan<SiteReport>();

  // Reads the nodes on demand, so that a poll does not restart the scan.
  const checkSite = useCallback(
    () =>
      startScan(
        createSiteScan(
          phone,
          selectSiteNodes(store.getState(), hostId, placeId),
        ),
      ),
    [hostId, phone, placeId, startScan, store],
  );

  const checkSiteIfStillThere = useCallback(() => {
    if (!isFocused) {
      return;
    }
    let isCurrent = true;
    // The phone may have left the site while the app was in the background.
    const matchedIdentity = selectNetworkIdentity(store.getState());
    void dispatch(readNetwork()).then(() => {
      if (
        isCurrent &&
        selectNetworkIdentity(store.getState()) === matchedIdentity
      ) {
        checkSite();
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [checkSite, dispatch, isFocused, store]);
  useActiveEffect(checkSiteIfStillThere);

  return { scan, checkSite, stopScan };
}
