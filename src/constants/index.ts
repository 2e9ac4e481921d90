export * from './app-identity';
export * from './desktop-limits';
export * from './desktop-protocol';
export * from './discovery-types';
export * from './durations';
export * from './ports';
export * from './scan-limits';
export * from './shell-limits';
