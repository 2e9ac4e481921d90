import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type {
  PairedHost,
  Place,
  WidgetDesktop,
  WidgetSource,
} from '../../types';
import {
  buildWidgetFile,
  foldText,
  getWidgetPlaceKey,
  hasSameItems,
  type WidgetText,
} from '../../utils';
import type { StoreState } from '../store/store-types';
import {
  selectCache,
  selectConnection,
  selectDesktopBlock,
  selectHosts,
} from './desktop-selectors';

function selectWidgetDesktop(
  state: StoreState,
  { id, name }: PairedHost,
): WidgetDesktop {
  const block = selectDesktopBlock(state, id);
  const { nodes, places, incidents, checkedAt, syncedAtMs } = selectCache(
    state,
    id,
  );
  if (block || syncedAtMs === null) {
    return { id, name, unavailableReason: block ?? 'neverRead' };
  }
  return {
    id,
    name,
    unavailableReason: null,
    nodes: nodes.rows,
    places: places.rows,
    incidents: incidents.rows,
    checkedAt,
    syncedAtMs,
    hasRefreshFailed: selectConnection(state, id).failure !== null,
  };
}

const selectWidgetDesktops = lruMemoize(
  (state: StoreState) =>
    selectHosts(state).map(host => selectWidgetDesktop(state, host)),
  {
    resultEqualityCheck: (left, right) =>
      hasSameItems(left.flatMap(Object.values), right.flatMap(Object.values)),
  },
);

/** The same object until the widget file may have changed. */
export const selectWidgetSource = createSelector(
  [
    selectWidgetDesktops,
    (state: StoreState) => state.settings.widgetHostId,
    (state: StoreState) => state.settings.widgetPlaceId,
  ],
  (desktops, widgetHostId, widgetPlaceId): WidgetSource => ({
    desktops,
    widgetHostId,
    widgetPlaceId,
  }),
);

export const selectWidgetFile = createSelector(
  [selectWidgetSource, (_state: StoreState, text: WidgetText) => text],
  buildWidgetFile,
);

export interface WidgetPlaceOption {
  key: string;
  hostId: string;
  desktopName: string;
  place: Place;
  sortKey: string;
  isSelected: boolean;
}

/** The places of every available desktop, by name, so that live changes do not move them. */
export const selectWidgetPlaceOptions = createSelector(
  [selectWidgetSource],
  ({ desktops, widgetHostId, widgetPlaceId }): WidgetPlaceOption[] =>
    desktops
      .filter(desktop => desktop.unavailableReason === null)
      .flatMap(({ id: hostId, name: desktopName, places }) =>
        places.map(place => ({
          key: getWidgetPlaceKey(hostId, place.id),
          hostId,
          desktopName,
          place,
          sortKey: foldText(`${place.name}\n${desktopName}`),
          isSelected: hostId === widgetHostId && place.id === widgetPlaceId,
        })),
      )
      .sort(
        (left, right) =>
          Number(left.sortKey > right.sortKey) -
          Number(left.sortKey < right.sortKey),
      ),
);
