export interface ScheduleEvent {
  name: string;
  /** Relative to the other events that are possible at the time. */
  weight: number;
  /** Each schedule drops some of the other events and favours some, so that rare combinations occur. */
  isEssential?: boolean;
  isPossible?(): boolean;
  /** May return details for the trace. */
  run(): string | void;
}
