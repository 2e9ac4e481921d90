export * from './useCommand';
export * from './useConnectionSummary';
export * from './useCopyText';
export * from './useDesktopRead';
export * from './useServices';
export * from './useStoreSelector';
