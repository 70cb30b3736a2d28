export * from './auth';
export * from './catalog';
export * from './chains';
export * from './subscriptions';
export * from './sync';
export * from './terms';
