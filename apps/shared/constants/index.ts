export * from './badge.constants';
export * from './category.constants';
export * from './query.constants';
export * from './theme.constants';
