export * from './open-store';
export * from './services';
