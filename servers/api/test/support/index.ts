export * from './client';
export * from './server';
export * from './socket';
export * from './user';
