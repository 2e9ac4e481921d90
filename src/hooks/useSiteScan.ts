import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import {
  readNetwork,
  selectIsForeground,
  selectNetworkIdentity,
  selectSiteNodes,
  type StoreState,
} from '../redux';
import { createSiteScan } from '../services';
import type { SiteReport } from '../types';
import { useScan } from './useScan';
import { usePhone } from './useServices';
import { useStoreDispatch, useStoreSelector } from './useStoreSelector';

/** Probes a place's nodes each time that the screen comes into view, and again on request. */
export function useSiteScan(hostId: string, placeId: string) {
  const phone = usePhone();
  const store = useStore<StoreState>();
  const dispatch = useStoreDispatch();
  const isForeground = useStoreSelector(selectIsForeground);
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

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) {
        return;
      }
      let isFocused = true;
      // The phone may have left the site while the app was in the background.
      const matchedIdentity = selectNetworkIdentity(store.getState());
      void dispatch(readNetwork()).then(() => {
        if (
          isFocused &&
          selectNetworkIdentity(store.getState()) === matchedIdentity
        ) {
          checkSite();
        }
      });
      return () => {
        isFocused = false;
      };
    }, [checkSite, dispatch, isForeground, store]),
  );

  return { scan, checkSite, stopScan };
}
