import type { Failure } from './failure';
import type { FleetNode, Incident, IsoTime, Place } from './records';

/** A desktop whose cached data a widget may show. */
export interface AvailableWidgetDesktop {
  id: string;
  name: string;
  unavailableReason: null;
  nodes: readonly FleetNode[];
  places: readonly Place[];
  incidents: readonly Incident[];
  checkedAt: IsoTime | null;
  syncedAtMs: number;
  hasRefreshFailed: boolean;
}

export interface UnavailableWidgetDesktop {
  id: string;
  name: string;
  unavailableReason:
    | 'neverRead'
    | Extract<
        Failure,
        'revoked' | 'keyMissing' | 'pinMismatch' | 'licenceInactive'
      >;
}

export type WidgetDesktop = AvailableWidgetDesktop | UnavailableWidgetDesktop;

/** All the state that the widget file depends on. The current time is not part of it. */
export interface WidgetSource {
  desktops: readonly WidgetDesktop[];
  widgetHostId: string | null;
  widgetPlaceId: string | null;
}
