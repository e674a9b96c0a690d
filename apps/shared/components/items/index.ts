export * from './ItemRow';
export * from './ItemTile';
export * from './useAgeText';
