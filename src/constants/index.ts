export * from './app-identity';
export * from './discovery-types';
export * from './durations';
