export * from './AreaCircle';
export * from './DistanceCard';
export * from './DistanceLabel';
export * from './SpokenWords';
export * from './useDistanceWording';
