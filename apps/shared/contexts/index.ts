export * from './AccountContext';
export * from './AppearanceContext';
export * from './SessionContext';
export * from './required-context';
