export * from './useCommand';
export * from './useConnectionSummary';
export * from './useCopyText';
export * from './useDesktopRead';
export * from './useLocalNetworkAccess';
export * from './useOnSiteSummary';
export * from './useServices';
export * from './useStoreSelector';
