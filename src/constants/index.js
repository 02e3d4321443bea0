export * from './palette';
export * from './shape';
export * from './typography';
