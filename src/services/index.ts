export * from './desktop/client-pool-service';
export * from './desktop/command-service';
export * from './desktop/device-key-service';
export * from './desktop/live-feed-service';
export * from './diagnostics/event-log-service';
export * from './pairing/pairing-service';
export * from './storage/document-service';
export * from './storage/encrypted-store-service';
