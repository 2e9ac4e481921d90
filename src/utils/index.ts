export * from './pin-mismatch-error';
