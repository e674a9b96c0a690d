export * from './useAccountQuery';
export * from './useIsOnline';
export * from './useItemLists';
export * from './usePagedQuery';
export * from './useRefreshItems';
export * from './useSaveAccount';
export * from './useServerEvent';
export * from './useWording';
